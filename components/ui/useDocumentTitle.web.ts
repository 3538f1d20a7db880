import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

export function useDocumentTitle(title: string): void {
  const app = useTranslation().t('app.name');
  useFocusEffect(
    useCallback(() => {
      document.title = `${title} · ${app}`;
    }, [title, app]),
  );
}
