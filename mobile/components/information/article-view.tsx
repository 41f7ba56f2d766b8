import { type Article, isSecureAddress } from '@telehf/domain/content/articles';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { Button } from '@/components/ui/button';
import { EmptyState, Loading } from '@/components/ui/states';

export function ArticleView({ article }: { article: Article }): ReactElement {
  const { t } = useTranslation();
  const [hasFailed, setFailed] = useState(false);

  if (hasFailed) {
    return (
      <ScrollView contentContainerClassName="p-4">
        <EmptyState icon="alert-circle" title={t('common.couldNotLoad')} hint={t('information.failedHint')}>
          <Button kind="secondary" icon="refresh-cw" label={t('common.retry')} onPress={() => setFailed(false)} />
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <WebView
      source={{ uri: article.url }}
      // What this list leaves out is handed to other apps, so it lets all through to the check below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => isSecureAddress(url)}
      // On Android, a page's script is given the camera and microphone that the app holds, without a question.
      javaScriptEnabled={false}
      incognito
      allowsBackForwardNavigationGestures
      startInLoadingState
      renderLoading={() => (
        <View className="absolute inset-0 bg-page">
          <Loading />
        </View>
      )}
      onError={() => setFailed(true)}
      onHttpError={() => setFailed(true)}
    />
  );
}
