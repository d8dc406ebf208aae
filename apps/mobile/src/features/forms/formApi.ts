import { api, type ExportSubmissionsApiArg, type SubmissionPage, type SubmissionScope } from '../../api/api.gen';
import { CURSOR_PAGING } from '../../api/paging';

export const formApi = api
  .enhanceEndpoints({ addTagTypes: ['Submission'], endpoints: { getSubmission: { providesTags: ['Submission'] } } })
  .injectEndpoints({
    endpoints: (build) => ({
      submissionPages: build.infiniteQuery<SubmissionPage, SubmissionScope, string | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: scope, pageParam }) => ({
          url: '/form-submissions',
          params: { scope, cursor: pageParam ?? undefined },
        }),
        providesTags: (_pages, _error, scope) => (scope === 'mine' ? [] : ['Submission']),
      }),
      // The generated exportSubmissions would parse the CSV as JSON, and cache it.
      downloadSubmissions: build.mutation<string, ExportSubmissionsApiArg>({
        query: ({ id, ...params }) => ({
          url: `/form-templates/${id}/export`,
          params,
          responseHandler: 'content-type',
        }),
      }),
    }),
  });

/** TemplateLoader keeps the list current, so a screen does not revalidate it. */
export function useTemplatesQuery() {
  return formApi.useListFormTemplatesQuery(undefined, { refetchOnMountOrArgChange: false });
}

export function useTemplate(templateId: string | undefined) {
  return useTemplatesQuery().data?.items.find(({ id }) => id === templateId);
}
