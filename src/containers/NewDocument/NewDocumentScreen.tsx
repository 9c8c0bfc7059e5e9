import { MAX_MERGED_FILES, MAX_PAGES } from '@paraph/domain/limits';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionFooter } from '../../components/ActionFooter';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { ReorderList } from '../../components/drafts/ReorderList';
import { SEND_STEPS } from '../../components/drafts/useSendFlow';
import { Header } from '../../components/Header';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { retryDraft } from '../../reducers/drafts/draftEdits';
import {
  fileSource,
  MAX_FILE_MEGABYTES,
  toPart,
} from '../../reducers/drafts/sources';
import { fileFailure } from '../../reducers/drafts/syncState';
import type { DraftSource, PickedPart } from '../../reducers/drafts/types';
import { useAppDispatch } from '../../reducers/hooks';
import type { ScreenProps } from '../../routes/types';
import { FieldsQuestion } from './components/FieldsQuestion';
import { PhotoGrid } from './components/PhotoGrid';
import { PhotoSheet } from './components/PhotoSheet';
import { SourceCard } from './components/SourceCard';
import { FirstSource, MoreSources } from './components/SourceChoices';
import { TroubleBanner } from './components/TroubleBanner';
import { type PickWay, usePickers } from './hooks/usePickers';
import { useSources } from './hooks/useSources';
import { moveSource, photosSource, turned, withParts } from './sourceEdits';

const NO_PHOTO = { source: -1, photo: -1 };

export function NewDocumentScreen(
  props: ScreenProps<'NewDocument'>,
): ReactNode {
  const { navigation, route } = props;
  const { purpose } = route.params;
  const { t } = useTranslation(['newDocument', 'drafts', 'common']);
  const dispatch = useAppDispatch();
  const { draft, change, isAsking, answer } = useSources(props);
  const { pick, trouble } = usePickers();
  const [opened, setOpened] = useState(NO_PHOTO);
  const sources = draft?.sources ?? [];
  const room = MAX_MERGED_FILES - sources.length;
  const hasFailed = draft !== undefined && fileFailure(draft) !== null;
  const openedSource = sources[opened.source];

  async function addSources(way: PickWay): Promise<void> {
    const picked = await pick(way, way === 'files' ? room : undefined);
    if (picked.length > 0) {
      const added =
        way === 'files' ? picked.map(fileSource) : [photosSource(picked)];
      change([...sources, ...added]);
    }
  }

  async function addPage({ id, parts }: DraftSource): Promise<void> {
    const [photo] = await pick('camera');
    if (photo) {
      change(withParts(sources, id, [...parts, toPart(photo)]));
    }
  }

  function replaceOpenedPhoto(replacement: PickedPart[]): void {
    if (openedSource) {
      const parts = openedSource.parts.flatMap((part, index) =>
        index === opened.photo ? replacement : part,
      );
      change(withParts(sources, openedSource.id, parts));
    }
  }

  async function retake(): Promise<void> {
    setOpened(NO_PHOTO);
    const [photo] = await pick('camera');
    if (photo) {
      replaceOpenedPhoto([toPart(photo)]);
    }
  }

  const onPick = (way: PickWay): void => void addSources(way);
  const showTemplates = (): void =>
    navigation.popTo('Tabs', { screen: 'Templates' });

  return (
    <Screen>
      <Header title={t(`title.${purpose}`)} />
      <OfflineBanner note={t('drafts:offline')} />
      <ReorderList
        items={sources}
        onMove={(from, to) => change(moveSource(sources, from, to))}
        header={
          sources.length > 1 && (
            <Caption className='px-1'>
              {t('filesInOrder', {
                count: sources.length,
                max: MAX_MERGED_FILES,
              })}
            </Caption>
          )
        }
        renderCard={(source, handle) =>
          draft && (
            <SourceCard
              draftId={draft.id}
              source={source}
              handle={handle}
              onRemove={() => change(sources.filter(other => other !== source))}
              onRetry={() => dispatch(retryDraft(draft))}>
              {source.kind === 'photos' && source.parts.length > 0 && (
                <PhotoGrid
                  photos={source.parts}
                  onOpen={photo =>
                    setOpened({ source: sources.indexOf(source), photo })
                  }
                  onAdd={() => void addPage(source)}
                />
              )}
            </SourceCard>
          )
        }
        footer={
          <>
            {!!draft?.mergeError && (
              <Banner
                tone='danger'
                title={t('mergeFailed')}
                body={draft.mergeError}
                action={{
                  label: t('common:retry'),
                  onPress: () => dispatch(retryDraft(draft)),
                }}
              />
            )}
            {sources.length === 0 && (
              <FirstSource
                onPick={onPick}
                onUseTemplate={
                  purpose === 'document' && !draft ? showTemplates : undefined
                }
              />
            )}
            {sources.length > 0 && room > 0 && <MoreSources onPick={onPick} />}
            <Text size={12} colour='muted' className='px-4 text-center'>
              {t('limits', {
                files: MAX_MERGED_FILES,
                megabytes: MAX_FILE_MEGABYTES,
                pages: MAX_PAGES,
              })}
            </Text>
          </>
        }
      />
      <ActionFooter
        progress={{ step: 1, total: SEND_STEPS }}
        note={hasFailed ? t('fixFirst') : undefined}>
        {trouble && <TroubleBanner trouble={trouble} />}
        {draft && sources.length > 0 && (
          <Button
            label={t('drafts:next')}
            disabled={hasFailed}
            onPress={() =>
              navigation.navigate('Recipients', { draftId: draft.id })
            }
          />
        )}
      </ActionFooter>
      <PhotoSheet
        photo={openedSource?.parts[opened.photo]}
        number={opened.photo + 1}
        onTurn={photo => replaceOpenedPhoto([turned(photo)])}
        onRetake={() => void retake()}
        onRemove={() => {
          replaceOpenedPhoto([]);
          setOpened(NO_PHOTO);
        }}
        onClose={() => setOpened(NO_PHOTO)}
      />
      <FieldsQuestion
        visible={isAsking}
        fieldCount={draft?.fields.length ?? 0}
        onAnswer={answer}
      />
    </Screen>
  );
}
