@tailwind base;
@tailwind components;
@tailwind utilities;

/* tailwind.config.ts disables the plugin that has this class. */
@layer utilities {
  .touch-none {
    touch-action: none;
  }
}
