import { useState } from 'react';
import { useStore } from 'zustand';
import { ArticleView } from '../components/article/ArticleView';
import { useAppState } from '../hooks/useAppContext';

export function ArticleScreen() {
  const openArticle = useStore(useAppState().reader, ({ article }) => article);
  // A closed article stays visible while the screen animates out.
  const [article, setArticle] = useState(openArticle);
  if (openArticle && openArticle !== article) setArticle(openArticle);

  return article && <ArticleView key={article.key} article={article} />;
}
