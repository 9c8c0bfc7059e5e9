import { groupByPage } from '@paraph/domain/rules/groupByPage';
import { fieldsOfBlocks } from '@paraph/domain/rules/suggestedBlocks';
import { type ReactNode, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { PageReader } from '../../../components/pages/PageReader';
import { boxStyle, type ShownPage } from '../../../components/pages/shownPage';
import type { Editor } from '../hooks/useEditor';
import { findSigner } from '../signers';
import { colourOf } from '../tools';
import { DragMarks } from './DragMarks';
import { FieldFace } from './FieldFace';
import { PlacedField } from './PlacedField';
import { PlacingHint } from './PlacingHint';
import { SelectionFrame } from './SelectionFrame';
import { SuggestionsOffer } from './SuggestionsOffer';

/** The pages with their fields, and all that floats over them. */
export function Stage({ editor }: { editor: Editor }): ReactNode {
  const { signers, viewer, selection, placing, drags, suggestions } = editor;
  const stage = useRef<View>(null);
  const suggested = useMemo(
    () => groupByPage(fieldsOfBlocks(suggestions.blocks)),
    [suggestions.blocks],
  );
  const selected = selection.field;
  const selectedFrame = selected && viewer.column.frames[selected.page - 1];

  const renderOverlay = ({ page, ...scale }: ShownPage): ReactNode => (
    <>
      {suggested.get(page)?.map((field, index) => (
        <View key={index} aria-hidden style={boxStyle(field)}>
          <FieldFace
            isSuggested
            field={field}
            owner={findSigner(signers, field.recipientId)}
            {...scale}
          />
        </View>
      ))}
      {editor.fieldsByPage.get(page)?.map(field => (
        <PlacedField
          key={field.id}
          field={field}
          owner={findSigner(signers, field.recipientId)}
          live={drags.live}
          onAction={selection.act}
          {...scale}
        />
      ))}
      <DragMarks
        page={page}
        live={drags.live}
        colour={colourOf(placing.signer)}
      />
    </>
  );

  // The palette's drags come in points of the window, so they need to know this.
  const findOrigin = (): void =>
    stage.current?.measure((_left, _top, _width, _height, x, y) =>
      drags.origin.set({ x, y }),
    );

  return (
    <View ref={stage} onLayout={findOrigin} className='flex-1'>
      <PageReader
        viewer={viewer}
        source={{ basePath: editor.basePath }}
        renderOverlay={renderOverlay}
        drag={drags.onPage}
        onTap={editor.onTap}>
        {selected && selectedFrame && (
          <SelectionFrame
            key={selected.id}
            editor={editor}
            field={selected}
            frame={selectedFrame}
          />
        )}
      </PageReader>
      <PlacingHint placing={placing} />
      {!placing.armed && !selected && <SuggestionsOffer editor={editor} />}
    </View>
  );
}
