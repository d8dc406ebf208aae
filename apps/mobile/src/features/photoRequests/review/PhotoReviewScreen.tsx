import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useMemo } from 'react';

import { FormBody } from '../../../ui/FormBody';
import { IconButton } from '../../../ui/IconButton';
import { useToast } from '../../../ui/Toast';
import type { ScreenProps } from '../../common/feature';
import { MemberScreen } from '../../common/MemberScreen';
import { QueryBoundary } from '../../common/QueryBoundary';
import { UnavailableState } from '../../common/UnavailableState';
import { useDirectory } from '../../org/directory';
import { sortResponses } from '../board/boardOrder';
import { EntryHistory } from '../EntryHistory';
import { MISSING_REQUEST_TEXT, STATUS_APPEARANCES } from '../labels';
import { photoRequestApi, usePhotoRequestQuery } from '../photoRequestApi';
import { RequestSkeleton } from '../RequestSkeleton';
import { Comparison } from './Comparison';
import { ReviewBar } from './ReviewBar';

/** Steps through the locations in the board's order. A decision moves on to the next one that waits for review. */
export function PhotoReviewScreen({ navigation, route: { params } }: ScreenProps<'PhotoReview'>) {
  const showToast = useToast();
  const { locations } = useDirectory();
  const attachments = usePhotoRequestQuery(params.photoRequestId).currentData?.attachments ?? [];
  // The board below this screen has fetched it, and events keep it current.
  const query = photoRequestApi.useGetPhotoBoardQuery(
    { id: params.photoRequestId },
    { refetchOnMountOrArgChange: false },
  );
  const items = query.currentData?.items;
  const responses = useMemo(() => sortResponses(items ?? [], locations), [items, locations]);
  const index = responses.findIndex(({ id }) => id === params.responseId);
  const response = responses[index];
  const locationName = locations[response?.locationId ?? '']?.name;

  function showNextSubmitted(outcome: string) {
    showToast(`${locationName ?? 'Location'}: ${outcome}`);
    if (!navigation.isFocused()) return;
    const others = [...responses.slice(index + 1), ...responses.slice(0, index)];
    const next = others.find(({ status }) => status === 'submitted');
    if (next) navigation.setParams({ responseId: next.id });
    else navigation.goBack();
  }

  function renderStepButton(icon: typeof ArrowLeft, label: string, offset: number) {
    const responseId = responses[index + offset]?.id;
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={!responseId}
        onPress={() => navigation.setParams({ responseId })}
      />
    );
  }

  return (
    <MemberScreen
      title={locationName ?? 'Photo request'}
      subtitle={response && `${STATUS_APPEARANCES[response.status].label} · ${index + 1} of ${responses.length}`}
      actions={
        response && (
          <>
            {renderStepButton(ArrowLeft, 'Previous location', -1)}
            {renderStepButton(ArrowRight, 'Next location', 1)}
          </>
        )
      }
    >
      <QueryBoundary query={query} skeleton={<RequestSkeleton />} missingText={MISSING_REQUEST_TEXT}>
        {() =>
          response ? (
            <FormBody key={response.id} footer={<ReviewBar response={response} onReviewed={showNextSubmitted} />}>
              <Comparison response={response} references={attachments.filter(({ kind }) => kind === 'image')} />
              <EntryHistory response={response} />
            </FormBody>
          ) : (
            <UnavailableState text="This location is no longer part of the photo request." />
          )
        }
      </QueryBoundary>
    </MemberScreen>
  );
}
