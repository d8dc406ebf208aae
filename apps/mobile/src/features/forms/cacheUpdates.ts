import type { FormTemplate, Submission, SubmissionPage, SubmissionScope } from '../../api/api.gen';
import { pickNewer } from '../../api/versions';
import { patchQueries } from '../../sync/patchQueries';
import type { AppThunk } from '../../sync/types';
import { formApi } from './formApi';

const { getSubmission, listFormTemplates, submissionPages } = formApi.endpoints;

function getScope({ submitterId, status }: Submission, memberId: string | undefined): SubmissionScope {
  if (submitterId === memberId) return 'mine';
  return status === 'submitted' ? 'pending' : 'closed';
}

/** The server's order: newest first, then by descending ID. */
function isListedBefore(a: Submission, b: Submission): boolean {
  const timeDifference = Date.parse(a.createdAt) - Date.parse(b.createdAt);
  return timeDifference === 0 ? a.id > b.id : timeDifference > 0;
}

/** A submission that is older than every loaded page arrives with a later page instead. */
function insertInOrder(pages: SubmissionPage[], submission: Submission): void {
  for (const page of pages) {
    const index = page.items.findIndex((item) => isListedBefore(submission, item));
    if (index >= 0 || !page.nextCursor) {
      page.items.splice(index >= 0 ? index : page.items.length, 0, submission);
      return;
    }
  }
}

function updatePages(pages: SubmissionPage[], incoming: Submission, belongs: (submission: Submission) => boolean) {
  for (const { items } of pages) {
    const index = items.findIndex(({ id }) => id === incoming.id);
    if (index < 0) continue;
    const latest = pickNewer(items[index], incoming);
    if (belongs(latest)) items[index] = latest;
    else items.splice(index, 1);
    return;
  }
  if (belongs(incoming)) insertInOrder(pages, incoming);
}

/** Stores submissions that came by event or by response. */
export function storeSubmissions(submissions: Submission[]): AppThunk {
  return (dispatch, getState) => {
    const memberId = getState().account.me?.member?.id;
    dispatch(
      patchQueries(getSubmission, (cached) =>
        submissions.filter(({ id }) => id === cached.id).reduce((latest, next) => pickNewer(latest, next), cached),
      ),
    );
    dispatch(
      patchQueries(submissionPages, ({ pages }, scope) => {
        for (const submission of submissions)
          updatePages(pages, submission, (item) => getScope(item, memberId) === scope);
      }),
    );
  };
}

/** Also caches the detail, which is on screen when its outbox item is removed. */
export function storeOwnSubmission(submission: Submission): AppThunk {
  return (dispatch) => {
    const entry = { endpointName: 'getSubmission', arg: { id: submission.id }, value: submission } as const;
    dispatch(formApi.util.upsertQueryEntries([entry]));
    dispatch(storeSubmissions([submission]));
  };
}

/** Shows an admin's own change before its event refetches the list. `template` is undefined after a deletion. */
export function storeTemplate(templateId: string, template: FormTemplate | undefined): AppThunk {
  return patchQueries(listFormTemplates, ({ items }) => {
    const index = items.findIndex(({ id }) => id === templateId);
    items.splice(index >= 0 ? index : items.length, 1, ...(template ? [template] : []));
  });
}
