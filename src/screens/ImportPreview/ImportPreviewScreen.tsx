import { useMemo } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { decodeSharePayload } from '../../domain/sharePayload';
import { getText } from '../../localization/text';
import type { ScreenProps } from '../../navigation/routes';
import { PantryPreview } from './PantryPreview';
import { PreviewFrame } from './PreviewFrame';
import { RecipePreview } from './RecipePreview';

export function ImportPreviewScreen(props: ScreenProps<'ImportPreview'>) {
  const { payloadText } = props.route.params;
  const payload = useMemo(() => decodeSharePayload(payloadText), [payloadText]);

  if (payload.status !== 'ok') {
    return (
      <PreviewFrame>
        <EmptyState
          icon="qr-code-outline"
          title={getText(`importPreview.problems.${payload.status}.title`)}
          message={getText(`importPreview.problems.${payload.status}.message`)}
        />
      </PreviewFrame>
    );
  }

  const { content } = payload;
  return content.type === 'recipe' ? (
    <RecipePreview {...props} recipe={content.recipe} />
  ) : (
    <PantryPreview {...props} item={content} />
  );
}
