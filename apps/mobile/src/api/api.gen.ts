import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/healthz` }),
    }),
    listEvents: build.mutation<ListEventsApiResponse, ListEventsApiArg>({
      query: (queryArg) => ({
        url: `/events`,
        method: 'GET',
        params: {
          after: queryArg.after,
          limit: queryArg.limit,
        },
      }),
    }),
    cancelWrite: build.mutation<CancelWriteApiResponse, CancelWriteApiArg>({
      query: (queryArg) => ({ url: `/write-cancellations`, method: 'POST', body: queryArg.writeCancellationInput }),
    }),
    openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
      query: () => ({ url: `/ws` }),
    }),
    startUpload: build.mutation<StartUploadApiResponse, StartUploadApiArg>({
      query: (queryArg) => ({ url: `/attachments`, method: 'POST', body: queryArg.uploadInput }),
    }),
    getUploadOffset: build.mutation<GetUploadOffsetApiResponse, GetUploadOffsetApiArg>({
      query: (queryArg) => ({ url: `/attachments/${queryArg.id}/content`, method: 'HEAD' }),
    }),
    uploadChunk: build.mutation<UploadChunkApiResponse, UploadChunkApiArg>({
      query: (queryArg) => ({
        url: `/attachments/${queryArg.id}/content`,
        method: 'PUT',
        body: queryArg.body,
        headers: {
          'Content-Range': queryArg['Content-Range'],
        },
      }),
    }),
    completeUpload: build.mutation<CompleteUploadApiResponse, CompleteUploadApiArg>({
      query: (queryArg) => ({ url: `/attachments/${queryArg.id}/complete`, method: 'POST' }),
    }),
    downloadAttachment: build.query<DownloadAttachmentApiResponse, DownloadAttachmentApiArg>({
      query: (queryArg) => ({ url: `/attachments/${queryArg.id}` }),
    }),
    downloadThumbnail: build.query<DownloadThumbnailApiResponse, DownloadThumbnailApiArg>({
      query: (queryArg) => ({ url: `/attachments/${queryArg.id}/thumbnail` }),
    }),
    uploadPoster: build.mutation<UploadPosterApiResponse, UploadPosterApiArg>({
      query: (queryArg) => ({ url: `/attachments/${queryArg.id}/thumbnail`, method: 'PUT', body: queryArg.body }),
    }),
    requestSignInCode: build.mutation<RequestSignInCodeApiResponse, RequestSignInCodeApiArg>({
      query: (queryArg) => ({ url: `/auth/code`, method: 'POST', body: queryArg.body }),
    }),
    verifySignInCode: build.mutation<VerifySignInCodeApiResponse, VerifySignInCodeApiArg>({
      query: (queryArg) => ({ url: `/auth/verify`, method: 'POST', body: queryArg.body }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
    }),
    listBroadcasts: build.query<ListBroadcastsApiResponse, ListBroadcastsApiArg>({
      query: (queryArg) => ({
        url: `/broadcasts`,
        params: {
          filter: queryArg.filter,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    sendBroadcast: build.mutation<SendBroadcastApiResponse, SendBroadcastApiArg>({
      query: (queryArg) => ({ url: `/broadcasts`, method: 'POST', body: queryArg.broadcastInput }),
    }),
    getBroadcast: build.query<GetBroadcastApiResponse, GetBroadcastApiArg>({
      query: (queryArg) => ({ url: `/broadcasts/${queryArg.id}` }),
    }),
    retractBroadcast: build.mutation<RetractBroadcastApiResponse, RetractBroadcastApiArg>({
      query: (queryArg) => ({ url: `/broadcasts/${queryArg.id}`, method: 'DELETE' }),
    }),
    markBroadcastRead: build.mutation<MarkBroadcastReadApiResponse, MarkBroadcastReadApiArg>({
      query: (queryArg) => ({ url: `/broadcasts/${queryArg.id}/read`, method: 'PUT' }),
    }),
    acknowledgeBroadcast: build.mutation<AcknowledgeBroadcastApiResponse, AcknowledgeBroadcastApiArg>({
      query: (queryArg) => ({
        url: `/broadcasts/${queryArg.id}/acknowledge`,
        method: 'POST',
        body: queryArg.acknowledgementInput,
      }),
    }),
    listBroadcastReceipts: build.query<ListBroadcastReceiptsApiResponse, ListBroadcastReceiptsApiArg>({
      query: (queryArg) => ({
        url: `/broadcasts/${queryArg.id}/receipts`,
        params: {
          status: queryArg.status,
          q: queryArg.q,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    remindBroadcastRecipients: build.mutation<RemindBroadcastRecipientsApiResponse, RemindBroadcastRecipientsApiArg>({
      query: (queryArg) => ({ url: `/broadcasts/${queryArg.id}/remind`, method: 'POST' }),
    }),
    listWorkspaces: build.mutation<ListWorkspacesApiResponse, ListWorkspacesApiArg>({
      query: (queryArg) => ({
        url: `/workspaces`,
        method: 'GET',
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createWorkspace: build.mutation<CreateWorkspaceApiResponse, CreateWorkspaceApiArg>({
      query: (queryArg) => ({ url: `/workspaces`, method: 'POST', body: queryArg.workspaceInput }),
    }),
    getWorkspace: build.query<GetWorkspaceApiResponse, GetWorkspaceApiArg>({
      query: (queryArg) => ({ url: `/workspaces/${queryArg.id}` }),
    }),
    renameWorkspace: build.mutation<RenameWorkspaceApiResponse, RenameWorkspaceApiArg>({
      query: (queryArg) => ({ url: `/workspaces/${queryArg.id}`, method: 'PATCH', body: queryArg.workspaceChanges }),
    }),
    addWorkspaceMembers: build.mutation<AddWorkspaceMembersApiResponse, AddWorkspaceMembersApiArg>({
      query: (queryArg) => ({
        url: `/workspaces/${queryArg.id}/members`,
        method: 'POST',
        body: queryArg.workspaceMembersInput,
      }),
    }),
    removeWorkspaceMember: build.mutation<RemoveWorkspaceMemberApiResponse, RemoveWorkspaceMemberApiArg>({
      query: (queryArg) => ({ url: `/workspaces/${queryArg.id}/members/${queryArg.memberId}`, method: 'DELETE' }),
    }),
    leaveWorkspace: build.mutation<LeaveWorkspaceApiResponse, LeaveWorkspaceApiArg>({
      query: (queryArg) => ({ url: `/workspaces/${queryArg.id}/leave`, method: 'POST' }),
    }),
    listOrgWorkspaces: build.mutation<ListOrgWorkspacesApiResponse, ListOrgWorkspacesApiArg>({
      query: (queryArg) => ({
        url: `/org-workspaces`,
        method: 'GET',
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listTopics: build.query<ListTopicsApiResponse, ListTopicsApiArg>({
      query: (queryArg) => ({
        url: `/workspaces/${queryArg.id}/topics`,
        params: {
          archived: queryArg.archived,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createTopic: build.mutation<CreateTopicApiResponse, CreateTopicApiArg>({
      query: (queryArg) => ({ url: `/workspaces/${queryArg.id}/topics`, method: 'POST', body: queryArg.topicInput }),
    }),
    getTopic: build.query<GetTopicApiResponse, GetTopicApiArg>({
      query: (queryArg) => ({ url: `/topics/${queryArg.id}` }),
    }),
    updateTopic: build.mutation<UpdateTopicApiResponse, UpdateTopicApiArg>({
      query: (queryArg) => ({ url: `/topics/${queryArg.id}`, method: 'PATCH', body: queryArg.topicChanges }),
    }),
    listMessages: build.mutation<ListMessagesApiResponse, ListMessagesApiArg>({
      query: (queryArg) => ({
        url: `/topics/${queryArg.id}/messages`,
        method: 'GET',
        params: {
          before: queryArg.before,
          after: queryArg.after,
          around: queryArg.around,
          limit: queryArg.limit,
        },
      }),
    }),
    sendMessage: build.mutation<SendMessageApiResponse, SendMessageApiArg>({
      query: (queryArg) => ({ url: `/topics/${queryArg.id}/messages`, method: 'POST', body: queryArg.messageInput }),
    }),
    deleteMessage: build.mutation<DeleteMessageApiResponse, DeleteMessageApiArg>({
      query: (queryArg) => ({ url: `/messages/${queryArg.id}`, method: 'DELETE' }),
    }),
    markTopicRead: build.mutation<MarkTopicReadApiResponse, MarkTopicReadApiArg>({
      query: (queryArg) => ({
        url: `/topics/${queryArg.id}/read-marker`,
        method: 'PUT',
        body: queryArg.readMarkerInput,
      }),
    }),
    listUnread: build.query<ListUnreadApiResponse, ListUnreadApiArg>({
      query: () => ({ url: `/unread` }),
    }),
    listConversations: build.mutation<ListConversationsApiResponse, ListConversationsApiArg>({
      query: (queryArg) => ({
        url: `/conversations`,
        method: 'GET',
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    openConversation: build.mutation<OpenConversationApiResponse, OpenConversationApiArg>({
      query: (queryArg) => ({ url: `/conversations`, method: 'POST', body: queryArg.conversationInput }),
    }),
    listFormTemplates: build.query<ListFormTemplatesApiResponse, ListFormTemplatesApiArg>({
      query: () => ({ url: `/form-templates` }),
    }),
    createFormTemplate: build.mutation<CreateFormTemplateApiResponse, CreateFormTemplateApiArg>({
      query: (queryArg) => ({ url: `/form-templates`, method: 'POST', body: queryArg.formTemplateInput }),
    }),
    saveFormDraft: build.mutation<SaveFormDraftApiResponse, SaveFormDraftApiArg>({
      query: (queryArg) => ({
        url: `/form-templates/${queryArg.id}/draft`,
        method: 'PUT',
        body: queryArg.formDefinition,
        params: {
          revision: queryArg.revision,
        },
      }),
    }),
    discardFormDraft: build.mutation<DiscardFormDraftApiResponse, DiscardFormDraftApiArg>({
      query: (queryArg) => ({
        url: `/form-templates/${queryArg.id}/draft`,
        method: 'DELETE',
        params: {
          revision: queryArg.revision,
        },
      }),
    }),
    publishFormTemplate: build.mutation<PublishFormTemplateApiResponse, PublishFormTemplateApiArg>({
      query: (queryArg) => ({
        url: `/form-templates/${queryArg.id}/publish`,
        method: 'POST',
        params: {
          revision: queryArg.revision,
        },
      }),
    }),
    retireFormTemplate: build.mutation<RetireFormTemplateApiResponse, RetireFormTemplateApiArg>({
      query: (queryArg) => ({ url: `/form-templates/${queryArg.id}/retire`, method: 'POST' }),
    }),
    exportSubmissions: build.query<ExportSubmissionsApiResponse, ExportSubmissionsApiArg>({
      query: (queryArg) => ({
        url: `/form-templates/${queryArg.id}/export`,
        params: {
          decimalComma: queryArg.decimalComma,
        },
      }),
    }),
    listSubmissions: build.query<ListSubmissionsApiResponse, ListSubmissionsApiArg>({
      query: (queryArg) => ({
        url: `/form-submissions`,
        params: {
          scope: queryArg.scope,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createSubmission: build.mutation<CreateSubmissionApiResponse, CreateSubmissionApiArg>({
      query: (queryArg) => ({ url: `/form-submissions`, method: 'POST', body: queryArg.submissionInput }),
    }),
    getSubmission: build.query<GetSubmissionApiResponse, GetSubmissionApiArg>({
      query: (queryArg) => ({ url: `/form-submissions/${queryArg.id}` }),
    }),
    setSubmissionStatus: build.mutation<SetSubmissionStatusApiResponse, SetSubmissionStatusApiArg>({
      query: (queryArg) => ({
        url: `/form-submissions/${queryArg.id}/status`,
        method: 'POST',
        body: queryArg.submissionStatusInput,
      }),
    }),
    markSubmissionSeen: build.mutation<MarkSubmissionSeenApiResponse, MarkSubmissionSeenApiArg>({
      query: (queryArg) => ({ url: `/form-submissions/${queryArg.id}/seen-marker`, method: 'PUT' }),
    }),
    listGalleryItems: build.query<ListGalleryItemsApiResponse, ListGalleryItemsApiArg>({
      query: (queryArg) => ({
        url: `/gallery`,
        params: {
          locationId: queryArg.locationId,
          channel: queryArg.channel,
          workspaceId: queryArg.workspaceId,
          from: queryArg['from'],
          to: queryArg.to,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listLatestImages: build.query<ListLatestImagesApiResponse, ListLatestImagesApiArg>({
      query: () => ({ url: `/gallery/latest` }),
    }),
    markGallerySeen: build.mutation<MarkGallerySeenApiResponse, MarkGallerySeenApiArg>({
      query: (queryArg) => ({ url: `/gallery/seen-marker`, method: 'PUT', body: queryArg.gallerySeenInput }),
    }),
    getMe: build.mutation<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me`, method: 'GET' }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: () => ({ url: `/me`, method: 'DELETE' }),
    }),
    updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
      query: (queryArg) => ({ url: `/me/membership`, method: 'PATCH', body: queryArg.profileChanges }),
    }),
    leaveOrg: build.mutation<LeaveOrgApiResponse, LeaveOrgApiArg>({
      query: () => ({ url: `/me/membership`, method: 'DELETE' }),
    }),
    createOrg: build.mutation<CreateOrgApiResponse, CreateOrgApiArg>({
      query: (queryArg) => ({ url: `/orgs`, method: 'POST', body: queryArg.orgInput }),
    }),
    updateOrg: build.mutation<UpdateOrgApiResponse, UpdateOrgApiArg>({
      query: (queryArg) => ({ url: `/org`, method: 'PATCH', body: queryArg.orgChanges }),
    }),
    closeOrg: build.mutation<CloseOrgApiResponse, CloseOrgApiArg>({
      query: () => ({ url: `/org`, method: 'DELETE' }),
    }),
    listInvites: build.mutation<ListInvitesApiResponse, ListInvitesApiArg>({
      query: (queryArg) => ({
        url: `/invites`,
        method: 'GET',
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createInvite: build.mutation<CreateInviteApiResponse, CreateInviteApiArg>({
      query: (queryArg) => ({ url: `/invites`, method: 'POST', body: queryArg.inviteInput }),
    }),
    revokeInvite: build.mutation<RevokeInviteApiResponse, RevokeInviteApiArg>({
      query: (queryArg) => ({ url: `/invites/${queryArg.id}`, method: 'DELETE' }),
    }),
    previewInvite: build.mutation<PreviewInviteApiResponse, PreviewInviteApiArg>({
      query: (queryArg) => ({ url: `/invites/preview`, method: 'POST', body: queryArg.inviteCode }),
    }),
    acceptInvite: build.mutation<AcceptInviteApiResponse, AcceptInviteApiArg>({
      query: (queryArg) => ({ url: `/invites/accept`, method: 'POST', body: queryArg.inviteAcceptance }),
    }),
    listMembers: build.mutation<ListMembersApiResponse, ListMembersApiArg>({
      query: (queryArg) => ({
        url: `/members`,
        method: 'GET',
        params: {
          includeInactive: queryArg.includeInactive,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    updateMember: build.mutation<UpdateMemberApiResponse, UpdateMemberApiArg>({
      query: (queryArg) => ({ url: `/members/${queryArg.id}`, method: 'PATCH', body: queryArg.memberChanges }),
    }),
    removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
      query: (queryArg) => ({ url: `/members/${queryArg.id}`, method: 'DELETE' }),
    }),
    listTeams: build.mutation<ListTeamsApiResponse, ListTeamsApiArg>({
      query: (queryArg) => ({
        url: `/teams`,
        method: 'GET',
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createTeam: build.mutation<CreateTeamApiResponse, CreateTeamApiArg>({
      query: (queryArg) => ({ url: `/teams`, method: 'POST', body: queryArg.teamInput }),
    }),
    updateTeam: build.mutation<UpdateTeamApiResponse, UpdateTeamApiArg>({
      query: (queryArg) => ({ url: `/teams/${queryArg.id}`, method: 'PATCH', body: queryArg.teamChanges }),
    }),
    deleteTeam: build.mutation<DeleteTeamApiResponse, DeleteTeamApiArg>({
      query: (queryArg) => ({ url: `/teams/${queryArg.id}`, method: 'DELETE' }),
    }),
    listLocations: build.mutation<ListLocationsApiResponse, ListLocationsApiArg>({
      query: (queryArg) => ({
        url: `/locations`,
        method: 'GET',
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createLocation: build.mutation<CreateLocationApiResponse, CreateLocationApiArg>({
      query: (queryArg) => ({ url: `/locations`, method: 'POST', body: queryArg.locationInput }),
    }),
    updateLocation: build.mutation<UpdateLocationApiResponse, UpdateLocationApiArg>({
      query: (queryArg) => ({ url: `/locations/${queryArg.id}`, method: 'PATCH', body: queryArg.locationChanges }),
    }),
    deleteLocation: build.mutation<DeleteLocationApiResponse, DeleteLocationApiArg>({
      query: (queryArg) => ({ url: `/locations/${queryArg.id}`, method: 'DELETE' }),
    }),
    listPhotoRequests: build.query<ListPhotoRequestsApiResponse, ListPhotoRequestsApiArg>({
      query: (queryArg) => ({
        url: `/photo-requests`,
        params: {
          isOpen: queryArg.isOpen,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getPhotoRequest: build.query<GetPhotoRequestApiResponse, GetPhotoRequestApiArg>({
      query: (queryArg) => ({ url: `/photo-requests/${queryArg.id}` }),
    }),
    getPhotoBoard: build.query<GetPhotoBoardApiResponse, GetPhotoBoardApiArg>({
      query: (queryArg) => ({ url: `/photo-requests/${queryArg.id}/board` }),
    }),
    exportPhotoBoard: build.query<ExportPhotoBoardApiResponse, ExportPhotoBoardApiArg>({
      query: (queryArg) => ({
        url: `/photo-requests/${queryArg.id}/export`,
        params: {
          decimalComma: queryArg.decimalComma,
        },
      }),
    }),
    remindPhotoRequestLocations: build.mutation<
      RemindPhotoRequestLocationsApiResponse,
      RemindPhotoRequestLocationsApiArg
    >({
      query: (queryArg) => ({ url: `/photo-requests/${queryArg.id}/remind`, method: 'POST' }),
    }),
    answerPhotoRequest: build.mutation<AnswerPhotoRequestApiResponse, AnswerPhotoRequestApiArg>({
      query: (queryArg) => ({
        url: `/photo-responses/${queryArg.id}/answers`,
        method: 'POST',
        body: queryArg.photoAnswerInput,
      }),
    }),
    reviewPhotoResponse: build.mutation<ReviewPhotoResponseApiResponse, ReviewPhotoResponseApiArg>({
      query: (queryArg) => ({
        url: `/photo-responses/${queryArg.id}/reviews`,
        method: 'POST',
        body: queryArg.photoReviewInput,
      }),
    }),
    getPreferences: build.query<GetPreferencesApiResponse, GetPreferencesApiArg>({
      query: () => ({ url: `/preferences` }),
    }),
    setMute: build.mutation<SetMuteApiResponse, SetMuteApiArg>({
      query: (queryArg) => ({ url: `/preferences/mutes/${queryArg.id}`, method: 'PUT', body: queryArg.muteInput }),
    }),
    setQuietHours: build.mutation<SetQuietHoursApiResponse, SetQuietHoursApiArg>({
      query: (queryArg) => ({ url: `/preferences/quiet-hours`, method: 'PUT', body: queryArg.quietHoursInput }),
    }),
    setBlock: build.mutation<SetBlockApiResponse, SetBlockApiArg>({
      query: (queryArg) => ({ url: `/preferences/blocks/${queryArg.id}`, method: 'PUT', body: queryArg.blockInput }),
    }),
    registerPushToken: build.mutation<RegisterPushTokenApiResponse, RegisterPushTokenApiArg>({
      query: (queryArg) => ({ url: `/push-token`, method: 'PUT', body: queryArg.pushTokenInput }),
    }),
    unregisterPushToken: build.mutation<UnregisterPushTokenApiResponse, UnregisterPushTokenApiArg>({
      query: () => ({ url: `/push-token`, method: 'DELETE' }),
    }),
    setReaction: build.mutation<SetReactionApiResponse, SetReactionApiArg>({
      query: (queryArg) => ({ url: `/messages/${queryArg.id}/reactions`, method: 'PUT', body: queryArg.reactionInput }),
    }),
    reportMessage: build.mutation<ReportMessageApiResponse, ReportMessageApiArg>({
      query: (queryArg) => ({ url: `/messages/${queryArg.id}/reports`, method: 'POST', body: queryArg.reportInput }),
    }),
    listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
      query: (queryArg) => ({
        url: `/reports`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    resolveReport: build.mutation<ResolveReportApiResponse, ResolveReportApiArg>({
      query: (queryArg) => ({
        url: `/reports/${queryArg.id}/resolution`,
        method: 'PUT',
        body: queryArg.reportResolutionInput,
      }),
    }),
    listSearchResults: build.query<ListSearchResultsApiResponse, ListSearchResultsApiArg>({
      query: (queryArg) => ({
        url: `/search`,
        params: {
          q: queryArg.q,
          type: queryArg['type'],
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listTasks: build.query<ListTasksApiResponse, ListTasksApiArg>({
      query: (queryArg) => ({
        url: `/tasks`,
        params: {
          role: queryArg.role,
          filter: queryArg.filter,
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createTask: build.mutation<CreateTaskApiResponse, CreateTaskApiArg>({
      query: (queryArg) => ({ url: `/tasks`, method: 'POST', body: queryArg.taskInput }),
    }),
    getTask: build.query<GetTaskApiResponse, GetTaskApiArg>({
      query: (queryArg) => ({ url: `/tasks/${queryArg.id}` }),
    }),
    updateTask: build.mutation<UpdateTaskApiResponse, UpdateTaskApiArg>({
      query: (queryArg) => ({ url: `/tasks/${queryArg.id}`, method: 'PATCH', body: queryArg.taskChanges }),
    }),
    changeTaskStatus: build.mutation<ChangeTaskStatusApiResponse, ChangeTaskStatusApiArg>({
      query: (queryArg) => ({ url: `/tasks/${queryArg.id}/status`, method: 'POST', body: queryArg.taskStatusInput }),
    }),
    addTaskComment: build.mutation<AddTaskCommentApiResponse, AddTaskCommentApiArg>({
      query: (queryArg) => ({ url: `/tasks/${queryArg.id}/comments`, method: 'POST', body: queryArg.taskCommentInput }),
    }),
    listTaskActivity: build.query<ListTaskActivityApiResponse, ListTaskActivityApiArg>({
      query: (queryArg) => ({
        url: `/tasks/${queryArg.id}/activity`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    listTopicTasks: build.query<ListTopicTasksApiResponse, ListTopicTasksApiArg>({
      query: (queryArg) => ({
        url: `/topics/${queryArg.id}/tasks`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    markTasksSeen: build.mutation<MarkTasksSeenApiResponse, MarkTasksSeenApiArg>({
      query: (queryArg) => ({ url: `/task-seen-markers`, method: 'PUT', body: queryArg.taskSeenInput }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as api };
export type GetHealthApiResponse = unknown;
export type GetHealthApiArg = void;
export type ListEventsApiResponse = /** status 200 Events in ascending order. */ EventPage;
export type ListEventsApiArg = {
  after: number;
  /** The page size, 50 when absent. */
  limit?: number;
};
export type CancelWriteApiResponse =
  /** status 200 The final state of the write. A repeat answers the same. */ WriteCancellation;
export type CancelWriteApiArg = {
  writeCancellationInput: WriteCancellationInput;
};
export type OpenSocketApiResponse = unknown;
export type OpenSocketApiArg = void;
export type StartUploadApiResponse = /** status 201 The upload. */ Upload;
export type StartUploadApiArg = {
  uploadInput: UploadInput;
};
export type GetUploadOffsetApiResponse = unknown;
export type GetUploadOffsetApiArg = {
  id: string;
};
export type UploadChunkApiResponse = unknown;
export type UploadChunkApiArg = {
  id: string;
  'Content-Range': string;
  body: Blob;
};
export type CompleteUploadApiResponse = /** status 200 The attachment. */ Attachment;
export type CompleteUploadApiArg = {
  id: string;
};
export type DownloadAttachmentApiResponse = /** status 200 The bytes. */ Blob;
export type DownloadAttachmentApiArg = {
  id: string;
};
export type DownloadThumbnailApiResponse = /** status 200 The bytes. */ Blob;
export type DownloadThumbnailApiArg = {
  id: string;
};
export type UploadPosterApiResponse = unknown;
export type UploadPosterApiArg = {
  id: string;
  body: Blob;
};
export type RequestSignInCodeApiResponse = unknown;
export type RequestSignInCodeApiArg = {
  body: {
    email: string;
  };
};
export type VerifySignInCodeApiResponse = /** status 200 The caller is signed in. */ SessionToken;
export type VerifySignInCodeApiArg = {
  body: {
    email: string;
    code: string;
  };
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type ListBroadcastsApiResponse = /** status 200 Broadcasts, newest first. */ BroadcastPage;
export type ListBroadcastsApiArg = {
  filter?: BroadcastFilter;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 50 when absent. */
  limit?: number;
};
export type SendBroadcastApiResponse = /** status 201 The broadcast. */ Broadcast;
export type SendBroadcastApiArg = {
  broadcastInput: BroadcastInput;
};
export type GetBroadcastApiResponse = /** status 200 The broadcast. */ Broadcast;
export type GetBroadcastApiArg = {
  id: string;
};
export type RetractBroadcastApiResponse = /** status 200 The broadcast without its content. */ Broadcast;
export type RetractBroadcastApiArg = {
  id: string;
};
export type MarkBroadcastReadApiResponse = /** status 200 The caller's receipt. */ BroadcastReceipt;
export type MarkBroadcastReadApiArg = {
  id: string;
};
export type AcknowledgeBroadcastApiResponse = /** status 200 The caller's receipt. */ BroadcastReceipt;
export type AcknowledgeBroadcastApiArg = {
  id: string;
  acknowledgementInput: AcknowledgementInput;
};
export type ListBroadcastReceiptsApiResponse =
  /** status 200 Pending receipts by name, or completed receipts with the latest first. */ BroadcastReceiptPage;
export type ListBroadcastReceiptsApiArg = {
  id: string;
  status: ReceiptStatus;
  /** Part of the name of a recipient or of their location. */
  q?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 50 when absent. */
  limit?: number;
};
export type RemindBroadcastRecipientsApiResponse =
  /** status 200 The stats, with the time from which the next reminder is allowed. */ BroadcastStats;
export type RemindBroadcastRecipientsApiArg = {
  id: string;
};
export type ListWorkspacesApiResponse = /** status 200 Workspaces in ID order. */ WorkspacePage;
export type ListWorkspacesApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 50 when absent. */
  limit?: number;
};
export type CreateWorkspaceApiResponse = /** status 201 The workspace. */ Workspace;
export type CreateWorkspaceApiArg = {
  workspaceInput: WorkspaceInput;
};
export type GetWorkspaceApiResponse = /** status 200 The workspace. */ Workspace;
export type GetWorkspaceApiArg = {
  id: string;
};
export type RenameWorkspaceApiResponse = /** status 200 The workspace. */ Workspace;
export type RenameWorkspaceApiArg = {
  id: string;
  workspaceChanges: WorkspaceChanges;
};
export type AddWorkspaceMembersApiResponse = /** status 200 The workspace. */ Workspace;
export type AddWorkspaceMembersApiArg = {
  id: string;
  workspaceMembersInput: WorkspaceMembersInput;
};
export type RemoveWorkspaceMemberApiResponse = unknown;
export type RemoveWorkspaceMemberApiArg = {
  id: string;
  memberId: string;
};
export type LeaveWorkspaceApiResponse = unknown;
export type LeaveWorkspaceApiArg = {
  id: string;
};
export type ListOrgWorkspacesApiResponse = /** status 200 Workspaces in ID order. */ WorkspacePage;
export type ListOrgWorkspacesApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 50 when absent. */
  limit?: number;
};
export type ListTopicsApiResponse = /** status 200 Topics with the newest activity first. */ TopicPage;
export type ListTopicsApiArg = {
  id: string;
  archived?: boolean;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 50 when absent. */
  limit?: number;
};
export type CreateTopicApiResponse = /** status 201 The topic. */ Topic;
export type CreateTopicApiArg = {
  id: string;
  topicInput: TopicInput;
};
export type GetTopicApiResponse = /** status 200 The topic. */ Topic;
export type GetTopicApiArg = {
  id: string;
};
export type UpdateTopicApiResponse = /** status 200 The topic. */ Topic;
export type UpdateTopicApiArg = {
  id: string;
  topicChanges: TopicChanges;
};
export type ListMessagesApiResponse = /** status 200 Messages in ascending sequence. */ MessagePage;
export type ListMessagesApiArg = {
  id: string;
  /** Exclusive. */
  before?: number;
  /** Exclusive. */
  after?: number;
  /** Inclusive. */
  around?: number;
  /** The page size, 50 when absent. */
  limit?: number;
};
export type SendMessageApiResponse = /** status 201 The message. */ Message;
export type SendMessageApiArg = {
  id: string;
  messageInput: MessageInput;
};
export type DeleteMessageApiResponse = /** status 200 The message without its content. */ Message;
export type DeleteMessageApiArg = {
  id: string;
};
export type MarkTopicReadApiResponse = /** status 200 The unread state after the move. */ TopicUnread;
export type MarkTopicReadApiArg = {
  id: string;
  readMarkerInput: ReadMarkerInput;
};
export type ListUnreadApiResponse = /** status 200 One item for each such topic. */ TopicUnreadList;
export type ListUnreadApiArg = void;
export type ListConversationsApiResponse = /** status 200 Topics in ID order. */ TopicPage;
export type ListConversationsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 50 when absent. */
  limit?: number;
};
export type OpenConversationApiResponse = /** status 200 The only conversation of the two. */ Topic;
export type OpenConversationApiArg = {
  conversationInput: ConversationInput;
};
export type ListFormTemplatesApiResponse =
  /** status 200 The built-in templates, then the others by name. */ FormTemplateList;
export type ListFormTemplatesApiArg = void;
export type CreateFormTemplateApiResponse = /** status 201 The template. */ FormTemplate;
export type CreateFormTemplateApiArg = {
  formTemplateInput: FormTemplateInput;
};
export type SaveFormDraftApiResponse = /** status 200 The template. */ FormTemplate;
export type SaveFormDraftApiArg = {
  id: string;
  /** The `revision` that the caller started from. When the template has another, the answer is 409
    `template_changed`, unless the request changes nothing, as a repeat does.
     */
  revision?: number;
  formDefinition: FormDefinition;
};
export type DiscardFormDraftApiResponse = unknown;
export type DiscardFormDraftApiArg = {
  id: string;
  /** The `revision` that the caller started from. When the template has another, the answer is 409
    `template_changed`, unless the request changes nothing, as a repeat does.
     */
  revision?: number;
};
export type PublishFormTemplateApiResponse = /** status 200 The template. */ FormTemplate;
export type PublishFormTemplateApiArg = {
  id: string;
  /** The `revision` that the caller started from. When the template has another, the answer is 409
    `template_changed`, unless the request changes nothing, as a repeat does.
     */
  revision?: number;
};
export type RetireFormTemplateApiResponse = /** status 200 The template. */ FormTemplate;
export type RetireFormTemplateApiArg = {
  id: string;
};
export type ExportSubmissionsApiResponse = /** status 200 UTF-8 CSV with a byte order mark. */ string;
export type ExportSubmissionsApiArg = {
  id: string;
  /** Write decimal commas and separate cells with semicolons, as spreadsheets in such locales expect. */
  decimalComma?: boolean;
};
export type ListSubmissionsApiResponse = /** status 200 One page. */ SubmissionPage;
export type ListSubmissionsApiArg = {
  scope: SubmissionScope;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 50 when absent. */
  limit?: number;
};
export type CreateSubmissionApiResponse = /** status 201 The submission. */ Submission;
export type CreateSubmissionApiArg = {
  submissionInput: SubmissionInput;
};
export type GetSubmissionApiResponse = /** status 200 The submission. */ Submission;
export type GetSubmissionApiArg = {
  id: string;
};
export type SetSubmissionStatusApiResponse = /** status 200 The submission. */ Submission;
export type SetSubmissionStatusApiArg = {
  id: string;
  submissionStatusInput: SubmissionStatusInput;
};
export type MarkSubmissionSeenApiResponse = /** status 200 The submission. */ Submission;
export type MarkSubmissionSeenApiArg = {
  id: string;
};
export type ListGalleryItemsApiResponse = /** status 200 Items with the newest first. */ GalleryPage;
export type ListGalleryItemsApiArg = {
  locationId?: string;
  channel?: Channel;
  workspaceId?: string;
  /** Inclusive. */
  from?: string;
  /** Exclusive. */
  to?: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 50 when absent. */
  limit?: number;
};
export type ListLatestImagesApiResponse =
  /** status 200 One item for each location that has such an image, with the newest first. */ GalleryItemList;
export type ListLatestImagesApiArg = void;
export type MarkGallerySeenApiResponse = unknown;
export type MarkGallerySeenApiArg = {
  gallerySeenInput: GallerySeenInput;
};
export type GetMeApiResponse = /** status 200 The caller. */ Me;
export type GetMeApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UpdateProfileApiResponse = /** status 200 The member. */ Member;
export type UpdateProfileApiArg = {
  profileChanges: ProfileChanges;
};
export type LeaveOrgApiResponse = unknown;
export type LeaveOrgApiArg = void;
export type CreateOrgApiResponse = /** status 201 The organization. */ Org;
export type CreateOrgApiArg = {
  orgInput: OrgInput;
};
export type UpdateOrgApiResponse = /** status 200 The organization. */ Org;
export type UpdateOrgApiArg = {
  orgChanges: OrgChanges;
};
export type CloseOrgApiResponse = unknown;
export type CloseOrgApiArg = void;
export type ListInvitesApiResponse = /** status 200 Invites in descending order of creation. */ InvitePage;
export type ListInvitesApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 50 when absent. */
  limit?: number;
};
export type CreateInviteApiResponse = /** status 201 The invite. */ Invite;
export type CreateInviteApiArg = {
  inviteInput: InviteInput;
};
export type RevokeInviteApiResponse = unknown;
export type RevokeInviteApiArg = {
  id: string;
};
export type PreviewInviteApiResponse = /** status 200 The organization and role. */ InvitePreview;
export type PreviewInviteApiArg = {
  inviteCode: InviteCode;
};
export type AcceptInviteApiResponse = /** status 201 The membership. */ Member;
export type AcceptInviteApiArg = {
  inviteAcceptance: InviteAcceptance;
};
export type ListMembersApiResponse = /** status 200 Members in ID order. */ MemberPage;
export type ListMembersApiArg = {
  /** Also list former members, whose names history shows. */
  includeInactive?: boolean;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 50 when absent. */
  limit?: number;
};
export type UpdateMemberApiResponse = /** status 200 The member. */ Member;
export type UpdateMemberApiArg = {
  id: string;
  memberChanges: MemberChanges;
};
export type RemoveMemberApiResponse = unknown;
export type RemoveMemberApiArg = {
  id: string;
};
export type ListTeamsApiResponse = /** status 200 Teams in ID order. */ TeamPage;
export type ListTeamsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 50 when absent. */
  limit?: number;
};
export type CreateTeamApiResponse = /** status 201 The team. */ Team;
export type CreateTeamApiArg = {
  teamInput: TeamInput;
};
export type UpdateTeamApiResponse = /** status 200 The team. */ Team;
export type UpdateTeamApiArg = {
  id: string;
  teamChanges: TeamChanges;
};
export type DeleteTeamApiResponse = /** status 200 The deleted team. */ Team;
export type DeleteTeamApiArg = {
  id: string;
};
export type ListLocationsApiResponse = /** status 200 Locations in ID order. */ LocationPage;
export type ListLocationsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 50 when absent. */
  limit?: number;
};
export type CreateLocationApiResponse = /** status 201 The location. */ Location;
export type CreateLocationApiArg = {
  locationInput: LocationInput;
};
export type UpdateLocationApiResponse = /** status 200 The location. */ Location;
export type UpdateLocationApiArg = {
  id: string;
  locationChanges: LocationChanges;
};
export type DeleteLocationApiResponse = /** status 200 The deleted location. */ Location;
export type DeleteLocationApiArg = {
  id: string;
};
export type ListPhotoRequestsApiResponse = /** status 200 Requests, newest first. */ PhotoRequestPage;
export type ListPhotoRequestsApiArg = {
  /** When true, only the requests that the caller's location still has to answer. */
  isOpen?: boolean;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 50 when absent. */
  limit?: number;
};
export type GetPhotoRequestApiResponse = /** status 200 The request. */ PhotoRequest;
export type GetPhotoRequestApiArg = {
  id: string;
};
export type GetPhotoBoardApiResponse =
  /** status 200 Responses in no order, without those of locations that were deleted before they answered. */ PhotoBoard;
export type GetPhotoBoardApiArg = {
  id: string;
};
export type ExportPhotoBoardApiResponse =
  /** status 200 UTF-8 CSV with a byte order mark, and one row for each location. */ string;
export type ExportPhotoBoardApiArg = {
  id: string;
  /** Separate cells with semicolons, as spreadsheets in locales with a decimal comma expect. */
  decimalComma?: boolean;
};
export type RemindPhotoRequestLocationsApiResponse =
  /** status 200 The request, with the time from which the next reminder is allowed. */ PhotoRequest;
export type RemindPhotoRequestLocationsApiArg = {
  id: string;
};
export type AnswerPhotoRequestApiResponse = /** status 201 The response. */ PhotoRequestResponse;
export type AnswerPhotoRequestApiArg = {
  id: string;
  photoAnswerInput: PhotoAnswerInput;
};
export type ReviewPhotoResponseApiResponse = /** status 201 The response. */ PhotoRequestResponse;
export type ReviewPhotoResponseApiArg = {
  id: string;
  photoReviewInput: PhotoReviewInput;
};
export type GetPreferencesApiResponse = /** status 200 The preferences. */ Preferences;
export type GetPreferencesApiArg = void;
export type SetMuteApiResponse = /** status 200 The preferences. */ Preferences;
export type SetMuteApiArg = {
  id: string;
  muteInput: MuteInput;
};
export type SetQuietHoursApiResponse = /** status 200 The preferences. */ Preferences;
export type SetQuietHoursApiArg = {
  quietHoursInput: QuietHoursInput;
};
export type SetBlockApiResponse = /** status 200 The preferences. */ Preferences;
export type SetBlockApiArg = {
  id: string;
  blockInput: BlockInput;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushTokenInput: PushTokenInput;
};
export type UnregisterPushTokenApiResponse = unknown;
export type UnregisterPushTokenApiArg = void;
export type SetReactionApiResponse = /** status 200 The message. */ Message;
export type SetReactionApiArg = {
  id: string;
  reactionInput: ReactionInput;
};
export type ReportMessageApiResponse = /** status 200 The message is reported. */ ReportReference;
export type ReportMessageApiArg = {
  id: string;
  reportInput: ReportInput;
};
export type ListReportsApiResponse = /** status 200 Reports with the newest first. */ ReportPage;
export type ListReportsApiArg = {
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 50 when absent. */
  limit?: number;
};
export type ResolveReportApiResponse = unknown;
export type ResolveReportApiArg = {
  id: string;
  reportResolutionInput: ReportResolutionInput;
};
export type ListSearchResultsApiResponse =
  /** status 200 Form templates, then the other results with the newest first. */ SearchPage;
export type ListSearchResultsApiArg = {
  q: string;
  type?: SearchType;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 50 when absent. */
  limit?: number;
};
export type ListTasksApiResponse =
  /** status 200 Active tasks by due time, those without one last. Other tasks newest first. */ TaskPage;
export type ListTasksApiArg = {
  /** `assignee` when absent. */
  role?: TaskRole;
  /** `active` when absent. */
  filter?: TaskFilter;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 50 when absent. */
  limit?: number;
};
export type CreateTaskApiResponse = /** status 201 The task. */ Task;
export type CreateTaskApiArg = {
  taskInput: TaskInput;
};
export type GetTaskApiResponse = /** status 200 The task. */ Task;
export type GetTaskApiArg = {
  id: string;
};
export type UpdateTaskApiResponse = /** status 200 The task. */ Task;
export type UpdateTaskApiArg = {
  id: string;
  taskChanges: TaskChanges;
};
export type ChangeTaskStatusApiResponse = /** status 200 The task. */ Task;
export type ChangeTaskStatusApiArg = {
  id: string;
  taskStatusInput: TaskStatusInput;
};
export type AddTaskCommentApiResponse = /** status 201 The comment. */ TaskActivity;
export type AddTaskCommentApiArg = {
  id: string;
  taskCommentInput: TaskCommentInput;
};
export type ListTaskActivityApiResponse = /** status 200 Entries newest first. */ TaskActivityPage;
export type ListTaskActivityApiArg = {
  id: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 50 when absent. */
  limit?: number;
};
export type ListTopicTasksApiResponse = /** status 200 Tasks newest first. */ TaskPage;
export type ListTopicTasksApiArg = {
  id: string;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
  /** The page size, 50 when absent. */
  limit?: number;
};
export type MarkTasksSeenApiResponse = /** status 200 The tasks that the request changed. */ TaskPage;
export type MarkTasksSeenApiArg = {
  taskSeenInput: TaskSeenInput;
};
export type ErrorBody = {
  /** A stable machine code. */
  code: string;
  message: string;
  /** The reason for each invalid field. */
  fields?: {
    [key: string]: string;
  };
};
export type AccessChange = {
  id: string;
};
export type BroadcastAudience = 'all' | 'teams';
export type AttachmentKind = 'image' | 'video' | 'voice' | 'file';
export type Waveform = number[];
export type Attachment = {
  id: string;
  kind: AttachmentKind;
  fileName: string;
  /** Detected from the content. */
  mime: string;
  bytes: number;
  width?: number;
  height?: number;
  durationSec?: number;
  waveform?: Waveform;
  hasThumbnail: boolean;
};
export type BroadcastReceipt = {
  id: string;
  broadcastId: string;
  memberId: string;
  readAt?: string;
  acknowledgedAt?: string;
  version: number;
};
export type BroadcastStats = {
  /** The ID of the broadcast. */
  id: string;
  recipientCount: number;
  readCount: number;
  acknowledgedCount: number;
  pendingCount: number;
  /** Absent before the first reminder. */
  nextReminderAt?: string;
  version: number;
};
export type Broadcast = {
  id: string;
  senderId: string;
  /** Empty once retracted. */
  title: string;
  body: string;
  audience: BroadcastAudience;
  teamIds: string[];
  isDirective: boolean;
  attachmentIds: string[];
  attachments: Attachment[];
  createdAt: string;
  retractedAt?: string;
  /** Set while the directive asks for photos. */
  photoRequestId?: string;
  version: number;
  receipt?: BroadcastReceipt;
  stats?: BroadcastStats;
};
export type ReceiptStatus = 'pending' | 'completed';
export type ReceiptUpdate = {
  receipt: BroadcastReceipt;
  status: ReceiptStatus;
  stats: BroadcastStats;
};
export type MessageKind = 'text' | 'voice' | 'image' | 'video' | 'file';
export type MessageQuote = {
  id: string;
  sequence: number;
  senderId: string;
  kind: MessageKind;
  excerpt?: string;
  deleted: boolean;
};
export type Mention = {
  memberId: string;
  /** The part of the body that names the member. */
  text: string;
};
export type ReactionKind = 'like' | 'love' | 'laugh' | 'celebrate' | 'thanks' | 'done';
export type Reaction = {
  kind: ReactionKind;
  /** In the order of reacting. */
  memberIds: string[];
};
export type Message = {
  id: string;
  clientId: string;
  workspaceId: string;
  topicId: string;
  /** Counts from 1 in each topic, without gaps. */
  sequence: number;
  senderId: string;
  kind: MessageKind;
  body?: string;
  attachmentId?: string;
  attachment?: Attachment;
  locationId?: string;
  replyTo?: string;
  quote?: MessageQuote;
  mentions?: Mention[];
  reactions?: Reaction[];
  deletedAt?: string;
  /** What a deleted message had attached. Erase any cached copy of it. */
  deletedAttachmentId?: string;
  createdAt: string;
  version: number;
};
export type Workspace = {
  id: string;
  name: string;
  createdBy: string;
  createdAt: string;
  memberCount: number;
  /** Absent from lists and events. */
  memberIds?: string[];
  lastMessage?: Message;
  version: number;
};
export type Topic = {
  id: string;
  workspaceId: string;
  title: string;
  archived: boolean;
  createdBy: string;
  /** The two members of a direct conversation, whose `workspaceId` is its own ID. It is `archived` while one
    of them blocks the other or is not a member.
     */
  participantIds?: string[];
  /** The creation time until the first message. */
  lastMessageAt: string;
  lastMessage?: Message;
  version: number;
};
export type TopicRead = {
  id: string;
};
export type FormTemplateChange = {
  id: string;
};
export type BuiltInForm = 'leave' | 'travel' | 'expense';
export type FormFieldType = 'text' | 'number' | 'money' | 'date' | 'date_range' | 'choice' | 'photo' | 'line_items';
export type FormField = {
  /** Unique in its template. */
  key: string;
  type: FormFieldType;
  label: string;
  required: boolean;
  options?: string[];
};
export type ApproverRole = 'manager' | 'admin';
export type FormDateRange = {
  start: string;
  end: string;
};
export type FormLineItem = {
  description: string;
  /** In the currency's minor unit. */
  amount: number;
};
export type FormValue = string | number | FormDateRange | string[] | FormLineItem[];
export type FormValues = {
  [key: string]: FormValue;
};
export type SubmissionStatus = 'submitted' | 'approved' | 'rejected' | 'withdrawn';
export type Submission = {
  id: string;
  templateId: string;
  templateVersion: number;
  templateName: string;
  builtIn?: BuiltInForm;
  /** The fields of `templateVersion`, without their options. */
  fields: FormField[];
  approverRole: ApproverRole;
  submitterId: string;
  values: FormValues;
  attachments: Attachment[];
  /** The organization's currency at submission. */
  currency: string;
  /** The sum of all line items. Absent without any. */
  total?: number;
  status: SubmissionStatus;
  reviewerId?: string;
  reviewNote?: string;
  /** True from a decision until the submitter has seen it. */
  hasUnseenDecision: boolean;
  createdAt: string;
  /** The time of the decision or withdrawal. */
  closedAt?: string;
  version: number;
};
export type GallerySeen = {
  /** The ID of the member. */
  id: string;
};
export type OrgStatus = 'trial' | 'active' | 'expired';
export type Org = {
  id: string;
  name: string;
  status: OrgStatus;
  trialEndsAt: string;
  /** An ISO 4217 code. */
  currency: string;
  /** The e-mail address, URL or phone number that sells upgrades. */
  upgradeContact?: string;
  createdAt: string;
  version: number;
};
export type Role = 'admin' | 'manager' | 'member';
export type Member = {
  id: string;
  orgId: string;
  userId: string;
  displayName: string;
  role: Role;
  teamIds: string[];
  locationId?: string;
  active: boolean;
  version: number;
};
export type Team = {
  id: string;
  name: string;
  deletedAt?: string;
  version: number;
};
export type Channel = 'retail' | 'wholesale' | 'popup' | 'event' | 'other';
export type Location = {
  id: string;
  name: string;
  channel: Channel;
  deletedAt?: string;
  version: number;
};
export type PhotoResponseStatus = 'unread' | 'read' | 'declined' | 'submitted' | 'retake_requested' | 'approved';
export type PhotoEntryKind = 'photos' | 'decline' | 'retake' | 'approval';
export type PhotoResponseEntry = {
  id: string;
  kind: PhotoEntryKind;
  /** The attempt that it answers or reviews. */
  attempt: number;
  memberId: string;
  note: string;
  attachments: Attachment[];
  /** By the phone's clock, so it is unverified. */
  takenAt?: string;
  /** When it arrived. */
  createdAt: string;
};
export type PhotoRequestResponse = {
  id: string;
  photoRequestId: string;
  locationId: string;
  status: PhotoResponseStatus;
  /** Starts at 1. Each retake request increments it. */
  attempt: number;
  /** Answers and reviews, oldest first. */
  entries: PhotoResponseEntry[];
  version: number;
};
export type PhotoRequestProgress = {
  locationCount: number;
  submittedCount: number;
  approvedCount: number;
};
export type PhotoRequest = {
  id: string;
  broadcastId: string;
  senderId: string;
  title: string;
  body: string;
  attachments: Attachment[];
  dueAt: string;
  createdAt: string;
  /** Absent before the first reminder. */
  nextReminderAt?: string;
  version: number;
  response?: PhotoRequestResponse;
  progress?: PhotoRequestProgress;
};
export type DeletedPhotoRequest = {
  id: string;
};
export type QuietHours = {
  startMinute: number;
  endMinute: number;
  /** An IANA name. */
  timeZone: string;
};
export type Preferences = {
  /** The ID of the member. */
  id: string;
  mutedIds: string[];
  blockedMemberIds: string[];
  quietHours?: QuietHours;
  version: number;
};
export type ReportReference = {
  id: string;
};
export type TaskStatus = 'open' | 'in_progress' | 'done' | 'cancelled';
export type Task = {
  id: string;
  title: string;
  description: string;
  creatorId: string;
  assigneeId: string;
  dueAt?: string;
  status: TaskStatus;
  statusChangedAt: string;
  sourceMessageId?: string;
  /** A reader of the task may lack access to it. */
  sourceTopicId?: string;
  sourceSequence?: number;
  attachments: Attachment[];
  proof?: Attachment;
  /** The participants who have not opened the task since the other one changed it. */
  unseenBy: string[];
  createdAt: string;
  updatedAt: string;
  version: number;
};
export type TaskActivityKind = 'created' | 'edited' | 'reassigned' | 'assignee_removed' | 'status' | 'comment';
export type TaskActivity = {
  /** The `clientId` of the write. */
  id: string;
  taskId: string;
  authorId: string;
  kind: TaskActivityKind;
  status?: TaskStatus;
  /** Present for `created` and `reassigned`. */
  assigneeId?: string;
  body?: string;
  attachment?: Attachment;
  createdAt: string;
  /** The version that the write gave the task. */
  version: number;
};
export type ServerEvent =
  | {
      type: 'access.changed';
      sequence: number;
      data: AccessChange;
    }
  | {
      type: 'broadcast.new';
      sequence: number;
      data: Broadcast;
    }
  | {
      type: 'broadcast.retracted';
      sequence: number;
      data: Broadcast;
    }
  | {
      type: 'broadcast.receipt';
      sequence: number;
      data: BroadcastReceipt;
    }
  | {
      type: 'broadcast.stats';
      sequence: number;
      data: BroadcastStats;
    }
  | {
      type: 'receipt.updated';
      sequence: number;
      data: ReceiptUpdate;
    }
  | {
      type: 'workspace.updated';
      sequence: number;
      data: Workspace;
    }
  | {
      type: 'topic.updated';
      sequence: number;
      data: Topic;
    }
  | {
      type: 'message.new';
      sequence: number;
      data: Message;
    }
  | {
      type: 'message.deleted';
      sequence: number;
      data: Message;
    }
  | {
      type: 'topic.read';
      sequence: number;
      data: TopicRead;
    }
  | {
      type: 'template.updated';
      sequence: number;
      data: FormTemplateChange;
    }
  | {
      type: 'submission.updated';
      sequence: number;
      data: Submission;
    }
  | {
      type: 'gallery.seen';
      sequence: number;
      data: GallerySeen;
    }
  | {
      type: 'org.updated';
      sequence: number;
      data: Org;
    }
  | {
      type: 'member.updated';
      sequence: number;
      data: Member;
    }
  | {
      type: 'team.updated';
      sequence: number;
      data: Team;
    }
  | {
      type: 'location.updated';
      sequence: number;
      data: Location;
    }
  | {
      type: 'photo_request.updated';
      sequence: number;
      data: PhotoRequest;
    }
  | {
      type: 'photo_request.deleted';
      sequence: number;
      data: DeletedPhotoRequest;
    }
  | {
      type: 'photo_response.updated';
      sequence: number;
      data: PhotoRequestResponse;
    }
  | {
      type: 'preferences.updated';
      sequence: number;
      data: Preferences;
    }
  | {
      type: 'message.updated';
      sequence: number;
      data: Message;
    }
  | {
      type: 'report.created';
      sequence: number;
      data: ReportReference;
    }
  | {
      type: 'report.resolved';
      sequence: number;
      data: ReportReference;
    }
  | {
      type: 'task.updated';
      sequence: number;
      data: Task;
    }
  | {
      type: 'task.activity';
      sequence: number;
      data: TaskActivity;
    };
export type EventPage = {
  items: ServerEvent[];
  /** The next value of `after`. */
  lastSequence: number;
  hasMore: boolean;
};
export type WriteCancellation = {
  /** True when the write took effect before the cancellation. */
  wasStored: boolean;
};
export type WriteCancellationInput = {
  /** The `clientId` of the write. */
  writeId: string;
};
export type FrameAck = {
  clientId: string;
  id: string;
  message: Message;
};
export type FrameError = {
  clientId?: string;
  status: number;
  code: string;
  message: string;
};
export type ServerFrame =
  | ServerEvent
  | {
      type: 'ready' | 'pong';
    }
  | {
      type: 'ack';
      data: FrameAck;
    }
  | {
      type: 'error';
      data: FrameError;
    };
export type Upload = {
  id: string;
  /** The path that takes the bytes. */
  target: string;
  offset: number;
};
export type UploadInput = {
  /** Chosen by the client so that a repeat resumes the same upload. */
  id?: string;
  fileName: string;
  mime: string;
  bytes: number;
  waveform?: Waveform;
  /** Keep the content as a plain file. It is not played inline, so no duration limit applies. */
  asFile?: boolean;
};
export type SessionToken = {
  token: string;
};
export type BroadcastPage = {
  items: Broadcast[];
  nextCursor?: string;
};
export type BroadcastFilter = 'all' | 'to_acknowledge' | 'sent';
export type PhotoRequestScope = 'all' | 'channels' | 'chosen';
export type PhotoRequestInput = {
  scope: PhotoRequestScope;
  /** Ignored unless `scope` is `channels`. */
  channels: Channel[];
  /** Ignored unless `scope` is `chosen`. */
  locationIds: string[];
  dueAt: string;
};
export type BroadcastInput = {
  /** Becomes the ID of the broadcast. */
  clientId: string;
  title: string;
  body?: string;
  audience: BroadcastAudience;
  /** Ignored unless `audience` is `teams`. */
  teamIds?: string[];
  isDirective?: boolean;
  attachmentIds?: string[];
  photoRequest?: PhotoRequestInput;
};
export type AcknowledgementInput = {
  clientId: string;
};
export type BroadcastReceiptPage = {
  items: BroadcastReceipt[];
  nextCursor?: string;
};
export type WorkspacePage = {
  items: Workspace[];
  nextCursor?: string;
};
export type WorkspaceInput = {
  name: string;
  memberIds: string[];
};
export type WorkspaceChanges = {
  name: string;
};
export type WorkspaceMembersInput = {
  memberIds: string[];
};
export type TopicPage = {
  items: Topic[];
  nextCursor?: string;
};
export type TopicInput = {
  title: string;
};
export type TopicChanges = {
  title?: string;
  archived?: boolean;
};
export type MessagePage = {
  items: Message[];
  /** The latest sequence of the topic. */
  lastSequence: number;
  /** The read marker of the caller. */
  lastReadSequence: number;
  /** The next `after` when paging by `after`, otherwise the next `before`. */
  nextCursor?: string;
};
export type MessageInput = {
  /** Becomes the ID of the message. */
  clientId: string;
  kind: MessageKind;
  body?: string;
  attachmentId?: string;
  locationId?: string;
  replyTo?: string;
  /** A mention whose text is not in the body is dropped. */
  mentions?: Mention[];
};
export type TopicUnread = {
  topicId: string;
  workspaceId: string;
  lastReadSequence: number;
  /** Stops at 100. */
  unreadCount: number;
  /** The topic sequence that `unreadCount` covers. */
  coveredSequence: number;
  /** The latest unread message that mentions the caller. */
  mentionSequence?: number;
};
export type ReadMarkerInput = {
  sequence: number;
};
export type TopicUnreadList = {
  items: TopicUnread[];
};
export type ConversationInput = {
  memberId: string;
};
export type FormDefinition = {
  name: string;
  fields: FormField[];
  approverRole: ApproverRole;
};
export type FormTemplateStatus = 'draft' | 'published' | 'retired';
export type FormTemplate = FormDefinition & {
  id: string;
  /** Absent from a built-in template that was never changed. */
  orgId?: string;
  builtIn?: BuiltInForm;
  status: FormTemplateStatus;
  /** The `templateVersion` of a new submission. Counts from 1. */
  version: number;
  /** Counts the changes of the definition that admins edit. */
  revision: number;
  draft?: FormDefinition;
};
export type FormTemplateList = {
  items: FormTemplate[];
};
export type FormTemplateInput = FormDefinition & {
  /** Chosen by the client so that a repeat saves the same draft. */
  id?: string;
};
export type SubmissionPage = {
  items: Submission[];
  nextCursor?: string;
};
export type SubmissionScope = 'mine' | 'pending' | 'closed';
export type SubmissionInput = {
  /** Becomes the ID of the submission. */
  clientId: string;
  templateId: string;
  templateVersion: number;
  values: FormValues;
  /** The currency in which the amounts were entered. */
  currency?: string;
};
export type SubmissionStatusInput = {
  status: 'approved' | 'rejected' | 'withdrawn';
  /** Required for a rejection. */
  reviewNote?: string;
};
export type GallerySource = 'message' | 'broadcast' | 'photo_request';
export type GalleryItem = {
  source: GallerySource;
  /** The ID of the message, the broadcast or the answer. */
  sourceId: string;
  senderId: string;
  createdAt: string;
  attachment: Attachment;
  /** A message body, a broadcast title or the note of an answer. */
  caption?: string;
  locationId?: string;
  workspaceId?: string;
  topicId?: string;
  /** The sequence of the message in its topic. */
  sequence?: number;
  photoRequestId?: string;
};
export type GalleryPage = {
  items: GalleryItem[];
  nextCursor?: string;
};
export type GalleryItemList = {
  items: GalleryItem[];
};
export type GallerySeenInput = {
  /** The `createdAt` of the newest item shown. */
  seenAt: string;
};
export type User = {
  id: string;
  email: string;
};
export type Me = {
  user: User;
  member?: Member;
  org?: Org;
  eventSequence: number;
  serverTime: string;
  /** The count on each tab by tab name. */
  badges: {
    [key: string]: number;
  };
  /** A later-expiring token that replaces the one in use. */
  renewedToken?: string;
};
export type ProfileChanges = {
  displayName: string;
};
export type OrgInput = {
  name: string;
  displayName: string;
  /** An ISO 4217 code, USD when absent. */
  currency?: string;
};
export type OrgChanges = {
  name?: string;
  /** An ISO 4217 code. */
  currency?: string;
};
export type Invite = {
  id: string;
  code: string;
  role: Role;
  maxUses: number;
  useCount: number;
  /** The member who used it last. */
  usedBy?: string;
  teamIds: string[];
  locationId?: string;
  workspaceIds: string[];
  createdBy: string;
  createdAt: string;
  expiresAt: string;
};
export type InvitePage = {
  items: Invite[];
  nextCursor?: string;
};
export type InviteInput = {
  role: Role;
  /** 1 when absent. Only the member role allows more. */
  maxUses?: number;
  teamIds?: string[];
  locationId?: string;
  workspaceIds?: string[];
};
export type InvitePreview = {
  orgName: string;
  role: Role;
};
export type InviteCode = {
  code: string;
};
export type InviteAcceptance = {
  code: string;
  displayName: string;
};
export type MemberPage = {
  items: Member[];
  nextCursor?: string;
};
export type MemberChanges = {
  role?: Role;
  teamIds?: string[];
  locationId?: string | null;
};
export type TeamPage = {
  items: Team[];
  nextCursor?: string;
};
export type TeamInput = {
  name: string;
  memberIds?: string[];
};
export type TeamChanges = {
  name?: string;
  addMemberIds?: string[];
  removeMemberIds?: string[];
};
export type LocationPage = {
  items: Location[];
  nextCursor?: string;
};
export type LocationInput = {
  name: string;
  channel: Channel;
};
export type LocationChanges = {
  name?: string;
  channel?: Channel;
};
export type PhotoRequestPage = {
  items: PhotoRequest[];
  nextCursor?: string;
};
export type PhotoBoard = {
  items: PhotoRequestResponse[];
};
export type PhotoAnswerInput = {
  /** Becomes the ID of the entry. */
  clientId: string;
  /** The attempt that the phone showed. */
  attempt: number;
  note?: string;
  takenAt?: string;
  attachmentIds?: string[];
};
export type PhotoReviewInput = {
  /** False requests a retake, which requires `note`. */
  isApproved: boolean;
  note?: string;
  /** The version that the reviewer saw. */
  responseVersion: number;
};
export type MuteInput = {
  clientId: string;
  isMuted: boolean;
};
export type QuietHoursInput = {
  clientId: string;
  quietHours?: QuietHours;
};
export type BlockInput = {
  clientId: string;
  isBlocked: boolean;
};
export type PushPlatform = 'ios' | 'android';
export type PushTokenInput = {
  /** The APNs or FCM device token. */
  token: string;
  platform: PushPlatform;
  /** The Android notification channel. Without it the channel is `default`. */
  channelId?: string;
};
export type ReactionInput = {
  clientId: string;
  kind: ReactionKind;
  isActive: boolean;
};
export type ReportReason = 'harassment' | 'inappropriate' | 'spam' | 'other';
export type ReportInput = {
  /** Becomes the ID of the report. */
  clientId: string;
  reason: ReportReason;
};
export type Report = {
  id: string;
  reporterId: string;
  reason: ReportReason;
  createdAt: string;
  senderId: string;
  sentAt: string;
  isMessageDeleted: boolean;
  body?: string;
  attachment?: Attachment;
};
export type ReportPage = {
  items: Report[];
  nextCursor?: string;
};
export type ReportResolution = 'removed' | 'dismissed';
export type ReportResolutionInput = {
  resolution: ReportResolution;
};
export type SearchType = 'message' | 'file' | 'task' | 'form' | 'broadcast';
export type SearchSource = 'message' | 'task' | 'formTemplate' | 'formSubmission' | 'broadcast';
export type TextSegment = {
  text: string;
  isMatch: boolean;
};
export type SearchResult = {
  /** The ID of the record, or of the attachment of a task or a broadcast. */
  id: string;
  type: SearchType;
  source: SearchSource;
  sourceId: string;
  /** Absent for a form template. */
  authorId?: string;
  /** Absent for a form template. */
  createdAt?: string;
  /** The title of the record, or the name of the file. Empty for any other message. */
  title: TextSegment[];
  /** The part of the body around the first match. Empty when the record has no body. */
  excerpt: TextSegment[];
  topicId?: string;
  topicTitle?: string;
  /** The sequence of the message in its topic. */
  sequence?: number;
  attachment?: Attachment;
};
export type SearchPage = {
  items: SearchResult[];
  nextCursor?: string;
};
export type TaskPage = {
  items: Task[];
  nextCursor?: string;
};
export type TaskRole = 'assignee' | 'creator';
export type TaskFilter = 'active' | 'done' | 'cancelled' | 'unseen';
export type TaskInput = {
  /** Becomes the ID of the task. */
  clientId: string;
  title: string;
  description?: string;
  assigneeId: string;
  dueAt?: string;
  sourceMessageId?: string;
  attachmentIds?: string[];
};
export type TaskChanges = {
  clientId: string;
  title?: string;
  description?: string;
  assigneeId?: string;
  dueAt?: string | null;
  attachmentIds?: string[];
};
export type TaskStatusInput = {
  clientId: string;
  status: TaskStatus;
};
export type TaskCommentInput = {
  clientId: string;
  body?: string;
  attachmentId?: string;
};
export type TaskActivityPage = {
  items: TaskActivity[];
  nextCursor?: string;
};
export type TaskSeenMarker = {
  taskId: string;
  version: number;
};
export type TaskSeenInput = {
  items: TaskSeenMarker[];
};
export const {
  useGetHealthQuery,
  useListEventsMutation,
  useCancelWriteMutation,
  useOpenSocketQuery,
  useStartUploadMutation,
  useGetUploadOffsetMutation,
  useUploadChunkMutation,
  useCompleteUploadMutation,
  useDownloadAttachmentQuery,
  useDownloadThumbnailQuery,
  useUploadPosterMutation,
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useSignOutMutation,
  useListBroadcastsQuery,
  useSendBroadcastMutation,
  useGetBroadcastQuery,
  useRetractBroadcastMutation,
  useMarkBroadcastReadMutation,
  useAcknowledgeBroadcastMutation,
  useListBroadcastReceiptsQuery,
  useRemindBroadcastRecipientsMutation,
  useListWorkspacesMutation,
  useCreateWorkspaceMutation,
  useGetWorkspaceQuery,
  useRenameWorkspaceMutation,
  useAddWorkspaceMembersMutation,
  useRemoveWorkspaceMemberMutation,
  useLeaveWorkspaceMutation,
  useListOrgWorkspacesMutation,
  useListTopicsQuery,
  useCreateTopicMutation,
  useGetTopicQuery,
  useUpdateTopicMutation,
  useListMessagesMutation,
  useSendMessageMutation,
  useDeleteMessageMutation,
  useMarkTopicReadMutation,
  useListUnreadQuery,
  useListConversationsMutation,
  useOpenConversationMutation,
  useListFormTemplatesQuery,
  useCreateFormTemplateMutation,
  useSaveFormDraftMutation,
  useDiscardFormDraftMutation,
  usePublishFormTemplateMutation,
  useRetireFormTemplateMutation,
  useExportSubmissionsQuery,
  useListSubmissionsQuery,
  useCreateSubmissionMutation,
  useGetSubmissionQuery,
  useSetSubmissionStatusMutation,
  useMarkSubmissionSeenMutation,
  useListGalleryItemsQuery,
  useListLatestImagesQuery,
  useMarkGallerySeenMutation,
  useGetMeMutation,
  useDeleteAccountMutation,
  useUpdateProfileMutation,
  useLeaveOrgMutation,
  useCreateOrgMutation,
  useUpdateOrgMutation,
  useCloseOrgMutation,
  useListInvitesMutation,
  useCreateInviteMutation,
  useRevokeInviteMutation,
  usePreviewInviteMutation,
  useAcceptInviteMutation,
  useListMembersMutation,
  useUpdateMemberMutation,
  useRemoveMemberMutation,
  useListTeamsMutation,
  useCreateTeamMutation,
  useUpdateTeamMutation,
  useDeleteTeamMutation,
  useListLocationsMutation,
  useCreateLocationMutation,
  useUpdateLocationMutation,
  useDeleteLocationMutation,
  useListPhotoRequestsQuery,
  useGetPhotoRequestQuery,
  useGetPhotoBoardQuery,
  useExportPhotoBoardQuery,
  useRemindPhotoRequestLocationsMutation,
  useAnswerPhotoRequestMutation,
  useReviewPhotoResponseMutation,
  useGetPreferencesQuery,
  useSetMuteMutation,
  useSetQuietHoursMutation,
  useSetBlockMutation,
  useRegisterPushTokenMutation,
  useUnregisterPushTokenMutation,
  useSetReactionMutation,
  useReportMessageMutation,
  useListReportsQuery,
  useResolveReportMutation,
  useListSearchResultsQuery,
  useListTasksQuery,
  useCreateTaskMutation,
  useGetTaskQuery,
  useUpdateTaskMutation,
  useChangeTaskStatusMutation,
  useAddTaskCommentMutation,
  useListTaskActivityQuery,
  useListTopicTasksQuery,
  useMarkTasksSeenMutation,
} = injectedRtkApi;
