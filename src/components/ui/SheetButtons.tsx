import { useSheet } from '../../hooks/useSheet';
import { Button, type ButtonProps } from './Button';

/** Each button closes the sheet before it acts. The last one only closes it. */
export function SheetButtons({
  buttons = [],
  closeLabel = 'Vazgeç',
}: {
  buttons?: ButtonProps[];
  closeLabel?: string;
}) {
  const { closeSheet } = useSheet();
  return (
    <>
      {buttons.map((button) => (
        <Button
          key={button.label}
          {...button}
          onPress={() => {
            closeSheet();
            button.onPress();
          }}
        />
      ))}
      <Button label={closeLabel} variant={buttons.length > 0 ? 'plain' : 'tinted'} onPress={closeSheet} />
    </>
  );
}
