import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { usePageTextQuery } from '../../reducers/pagesApi';
import type { PageSource } from './pageSource';

function useHasScreenReader(): boolean {
  const [isOn, setOn] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setOn);
    const listener = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setOn,
    );
    return () => listener.remove();
  }, []);
  return isOn;
}

interface SpokenPageProps extends PageSource {
  page: number;
}

/** The page's text for a screen reader. It is fetched only while one is on. */
export function SpokenPage({
  basePath,
  bearer,
  page,
}: SpokenPageProps): ReactNode {
  const { t } = useTranslation('pages');
  const skip = !useHasScreenReader();
  const { data } = usePageTextQuery({ basePath, bearer, page }, { skip });

  return (
    data && (
      <View
        accessible
        aria-label={t('pageText', {
          page,
          text: data.text.trim() || t('noText'),
        })}
        className='absolute inset-0'
      />
    )
  );
}
