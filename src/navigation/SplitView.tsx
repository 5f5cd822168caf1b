import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { ArticleView } from '../components/article/ArticleView';
import { NewspaperIcon } from '../components/ui/icons';
import { StatusView } from '../components/ui/StatusView';
import { ImmediateThemeView } from '../components/ui/ThemeProvider';
import { useAppState } from '../hooks/useAppContext';
import { useDisplay } from '../hooks/useDisplay';

const MAX_LIST_PANE_WIDTH = 410;
const LIST_PANE_SHARE = 0.46;

function ArticlePane() {
  const article = useStore(useAppState().reader, (reader) => reader.article);
  return (
    <ImmediateThemeView testID="article-pane" className="flex-1 border-l border-border bg-background">
      {article ? (
        <ArticleView key={article.key} article={article} />
      ) : (
        <StatusView icon={NewspaperIcon} title="Bir haber seçin" description="Dokunduğunuz başlık burada açılır." />
      )}
    </ImmediateThemeView>
  );
}

/** `children` keeps its position in the tree at every width, so a resize loses no screen state. */
export function SplitView({ children }: { children: ReactNode }) {
  const { width } = useWindowDimensions();
  const { isSplitView } = useDisplay();
  return (
    <View className="flex-1 flex-row">
      <View
        className="overflow-hidden"
        style={isSplitView ? { width: Math.min(MAX_LIST_PANE_WIDTH, width * LIST_PANE_SHARE) } : { flex: 1 }}
      >
        {children}
      </View>
      {isSplitView && <ArticlePane />}
    </View>
  );
}
