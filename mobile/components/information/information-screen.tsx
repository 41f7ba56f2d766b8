import type { Article } from '@telehf/domain/content/articles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { Advice } from '@/components/advice/advice';
import { CardHeader, PressableCard } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Screen, SettingsButton } from '@/components/ui/screen';
import { EmptyState, Loaded } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { formatDate } from '@/lib/format';
import { navigate } from '@/lib/navigation';
import { useIsOnline } from '@/store/connection';
import { useSource } from '@/store/sync';
import { articlesSource } from '@/store/sync/sources';

function ArticleCard({ article: { id, title, summary, url } }: { article: Article }): ReactElement {
  const isOnline = useIsOnline();
  // Offline, the article's own screen explains more than a browser's error page would.
  const open = (): unknown => (Platform.OS === 'web' && isOnline ? Linking.openURL(url) : navigate('Article', { id }));
  return (
    <PressableCard className="gap-2" onPress={open}>
      <CardHeader icon="book-open" tone="info" title={title} />
      <Text>{summary}</Text>
      <Text variant="small" colour="link">
        {new URL(url).hostname.replace(/^www\./, '')}
      </Text>
    </PressableCard>
  );
}

function ArticleList({ articles }: { articles: Article[] }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [first] = articles;
  if (!first) return <EmptyState icon="book-open" title={t('information.none')} hint={t('information.noneHint')} />;
  return (
    <>
      {!isOnline && (
        <Notice
          tone="warning"
          icon="wifi-off"
          text={t('information.offline', { date: formatDate(first.fetched_at) })}
        />
      )}
      {articles.map((article) => (
        <ArticleCard key={article.id} article={article} />
      ))}
      <Notice tone="info" text={t('information.hint')} />
    </>
  );
}

export function InformationScreen(): ReactElement {
  const { t } = useTranslation();
  const source = useSource(articlesSource);
  return (
    <Screen title={t('information.title')} action={<SettingsButton />} onRefresh={source.refetch}>
      <Advice />
      <Loaded query={source}>{(articles) => <ArticleList articles={articles} />}</Loaded>
    </Screen>
  );
}
