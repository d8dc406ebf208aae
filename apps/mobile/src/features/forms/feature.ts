import type { Feature } from '../common/feature';

declare module '../common/feature' {
  interface Routes {
    FillForm: { templateId: string };
    SubmissionDetail: { submissionId: string };
  }
}

export const formsFeature: Feature = {};
