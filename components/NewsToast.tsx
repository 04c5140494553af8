import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../hooks/contexts';
import type { News } from '../services/outbox/courier';
import { space } from '../styles/tokens';
import { Appear } from './Appear';
import { Notice } from './Notice';
import { Tappable } from './Tappable';

const SHOWN_MS = 5000;

/** What the outbox has to tell, over whichever screen is open. */
export function NewsToast() {
  const { t } = useTranslation();
  const account = useAccount();
  const { top } = useSafeAreaInsets();
  const [news, setNews] = useState<News | null>(null);

  useEffect(() => account.news.subscribe(setNews), [account]);
  useEffect(() => {
    if (news) {
      const timer = setTimeout(() => setNews(null), SHOWN_MS);
      return () => clearTimeout(timer);
    }
  }, [news]);

  return (
    news && (
      <Appear style={[styles.toast, { top: top + space.sm }]}>
        <Tappable onPress={() => setNews(null)}>
          {news.kind === 'credited' ? (
            <Notice
              tone="success"
              text={t('news.credited', { count: news.credits })}
            />
          ) : (
            <Notice tone="danger" text={t('news.editUndone')} />
          )}
        </Tappable>
      </Appear>
    )
  );
}

const styles = StyleSheet.create({
  toast: { position: 'absolute', left: space.md, right: space.md },
});
