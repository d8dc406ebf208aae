import { useServerNow } from '../common/account';
import type { ScreenProps } from '../common/feature';
import { MemberScreen } from '../common/MemberScreen';
import { QueryBoundary } from '../common/QueryBoundary';
import { AnswerView } from './answer/AnswerView';
import { Board } from './board/Board';
import { ExportButton } from './board/ExportButton';
import { formatDeadline, MISSING_REQUEST_TEXT } from './labels';
import { isUnavailable, usePhotoRequestQuery } from './photoRequestApi';
import { RequestSkeleton } from './RequestSkeleton';

/** The board for a reviewer, and the location's own answer for anyone else. */
export function PhotoRequestScreen({ route: { params } }: ScreenProps<'PhotoRequest'>) {
  const now = useServerNow();
  const query = usePhotoRequestQuery(params.photoRequestId);
  const request = isUnavailable(query) ? undefined : query.currentData;
  const ownResponse = !request?.progress || params.isAnswering ? request?.response : undefined;
  return (
    <MemberScreen
      title="Photo request"
      subtitle={request && formatDeadline(request.dueAt, now)}
      actions={request && !ownResponse && <ExportButton request={request} />}
    >
      <QueryBoundary query={query} skeleton={<RequestSkeleton />} missingText={MISSING_REQUEST_TEXT}>
        {(loadedRequest) =>
          ownResponse ? (
            <AnswerView key={ownResponse.id} request={loadedRequest} response={ownResponse} />
          ) : (
            <Board request={loadedRequest} />
          )
        }
      </QueryBoundary>
    </MemberScreen>
  );
}
