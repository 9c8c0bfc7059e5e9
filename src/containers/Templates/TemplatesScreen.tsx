import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteDraftSheet } from '../../components/drafts/DeleteDraftSheet';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import type { TabProps } from '../../routes/types';
import { TemplateCard } from './components/TemplateCard';
import { TemplateMenu } from './components/TemplateMenu';
import { type TemplateRow, useTemplateRows } from './hooks/useTemplateRows';

export function TemplatesScreen({
  navigation,
}: TabProps<'Templates'>): ReactNode {
  const { t } = useTranslation('templates');
  const { pages, rows } = useTemplateRows();
  const [chosen, setChosen] = useState<TemplateRow | null>(null);
  const [sheet, setSheet] = useState<'menu' | 'delete' | null>(null);
  const create = {
    label: t('create'),
    onPress: () => navigation.navigate('NewDocument', { purpose: 'template' }),
  };

  function openMenu(template: TemplateRow): void {
    setChosen(template);
    setSheet('menu');
  }

  function startFrom({ id }: TemplateRow): void {
    setSheet(null);
    navigation.navigate('UseTemplate', { templateId: id });
  }

  function edit({ id }: TemplateRow): void {
    setSheet(null);
    navigation.navigate('Recipients', { draftId: id });
  }

  return (
    <Screen>
      <Header title={t('title')} leading='none' />
      <OfflineBanner />
      <PagedList
        pages={pages}
        items={rows}
        className='gap-3 px-4 pb-24 pt-4'
        renderItem={template => (
          <TemplateCard
            template={template}
            onOpen={() => openMenu(template)}
            onUse={() => startFrom(template)}
          />
        )}
        empty={
          <EmptyState
            icon='layers-outline'
            title={t('empty.title')}
            body={t('empty.body')}
            action={create}
          />
        }
      />
      {rows?.length !== 0 && <FloatingButton {...create} />}
      {chosen && (
        <>
          <Sheet
            flush
            visible={sheet === 'menu'}
            title={chosen.title}
            onClose={() => setSheet(null)}>
            <TemplateMenu
              template={chosen}
              onUse={() => startFrom(chosen)}
              onEdit={() => edit(chosen)}
              onDelete={() => setSheet('delete')}
            />
          </Sheet>
          <DeleteDraftSheet
            draft={{ ...chosen, purpose: 'template' }}
            visible={sheet === 'delete'}
            onClose={() => setSheet(null)}
          />
        </>
      )}
    </Screen>
  );
}
