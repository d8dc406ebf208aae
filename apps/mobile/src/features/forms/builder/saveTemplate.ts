import { api } from '../../../api/api.gen';
import { toApiError } from '../../../api/errors';
import { callEndpoint } from '../../../sync/callEndpoint';
import type { AppThunk } from '../../../sync/types';
import { storeTemplate } from '../cacheUpdates';
import { formApi } from '../formApi';
import { clearBuilderDraft, saveBuilderDraft, type BuilderDraft } from './builderDraft';

interface SaveRequest {
  id: string;
  draft: BuilderDraft;
  isNew: boolean;
  shouldPublish: boolean;
}

function sendTemplate({ id, draft, isNew, shouldPublish }: SaveRequest): AppThunk<Promise<void>> {
  const { baseRevision: revision = 0, ...formDefinition } = draft;
  return async (dispatch) => {
    let template = isNew
      ? await dispatch(callEndpoint(api.endpoints.createFormTemplate, { formTemplateInput: { ...formDefinition, id } }))
      : await dispatch(callEndpoint(api.endpoints.saveFormDraft, { id, revision, formDefinition }));
    if (shouldPublish) {
      // When the publication fails, the admin's own save must not count as someone else's change.
      await dispatch(saveBuilderDraft(id, { ...draft, baseRevision: template.revision }));
      template = await dispatch(callEndpoint(api.endpoints.publishFormTemplate, { id, revision: template.revision }));
    }
    dispatch(storeTemplate(id, template));
    await dispatch(clearBuilderDraft(id));
  };
}

/**
 * Every step can be repeated after a lost response without making a second template or version. It rejects with
 * `template_changed`, after fetching the other version, when the template changed since `draft.baseRevision`.
 */
export function saveTemplate(request: SaveRequest): AppThunk<Promise<void>> {
  return async (dispatch) => {
    try {
      await dispatch(sendTemplate(request));
    } catch (error) {
      if (toApiError(error).code === 'template_changed')
        await dispatch(
          formApi.endpoints.listFormTemplates.initiate(undefined, { forceRefetch: true, subscribe: false }),
        );
      throw error;
    }
  };
}
