import type { PhotoRequest, PhotoRequestResponse } from '../../../api/api.gen';
import { StatusRow } from '../StatusRow';
import { useAnswerSummary } from './useAnswerSummary';

interface AnswerStatusProps {
  request: PhotoRequest;
  response: PhotoRequestResponse;
  onPress?: () => void;
}

export function AnswerStatus({ request, response, onPress }: AnswerStatusProps) {
  return <StatusRow {...useAnswerSummary(request, response)} onPress={onPress} />;
}
