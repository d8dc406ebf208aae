package seed

import (
	"time"

	"github.com/google/uuid"

	"awning/dev/illustration"
	"awning/internal/api"
)

// seedPhotoRequest adds a half-finished request, whose six locations each have another status.
func (s *seeder) seedPhotoRequest() {
	s.setAge(9 * hour)
	directive := requireValue(s.Broadcasts.SendBroadcast(s.ctx, s.members["maya"], api.BroadcastInput{
		ClientID: uuid.New(), Title: "Show us your new window", Audience: api.BroadcastAudienceAll, IsDirective: true,
		Body:          "Dress the window as in the picture, then photograph it from the pavement with the lights on.",
		AttachmentIDs: []uuid.UUID{s.uploadIllustration("maya", illustration.SceneWindow, 0)},
		PhotoRequest:  &api.PhotoRequestInput{Scope: api.PhotoRequestScopeAll, DueAt: s.now.Add(day).Truncate(hour)},
	}))
	requestID := *directive.PhotoRequestID
	for _, memberKey := range []string{"sam", "priya", "lena", "ana", "tom"} {
		s.clock.Advance(5 * minute)
		requireValue(s.Broadcasts.AcknowledgeBroadcast(s.ctx, s.members[memberKey], directive.ID, uuid.New()))
	}

	s.reviewResponse(s.answerPhotoRequest(requestID, "lena", "", 0, 1), "")
	s.reviewResponse(s.answerPhotoRequest(requestID, "sam", "", 0, 3), "The sale sign hides the left mannequin. Please move it and try again.")
	s.answerPhotoRequest(requestID, "ana", "The stall has no window, and the winter stock arrives on Thursday.", 0)
	s.reviewResponse(s.answerPhotoRequest(requestID, "priya", "", 0, 4), "Please switch the spotlights on.")
	s.clock.Advance(3 * hour)
	s.answerPhotoRequest(requestID, "jonas", "Lights are on now.", 2*hour, 0, 2)
}

// answerPhotoRequest sends one window for each of variants, taken uploadDelay ago. Without variants it declines.
func (s *seeder) answerPhotoRequest(requestID uuid.UUID, memberKey, note string, uploadDelay time.Duration, variants ...int) api.PhotoRequestResponse {
	s.clock.Advance(20 * minute)
	response := requireValue(s.PhotoRequests.GetRequest(s.ctx, s.members[memberKey], requestID)).Response
	input := api.PhotoAnswerInput{ClientID: uuid.New(), Attempt: response.Attempt, Note: note, TakenAt: new(s.clock.Now().Add(-uploadDelay))}
	for _, variant := range variants {
		input.AttachmentIDs = append(input.AttachmentIDs, s.uploadIllustration(memberKey, illustration.SceneWindow, variant))
	}
	return requireValue(s.PhotoRequests.AnswerRequest(s.ctx, s.members[memberKey], response.ID, input))
}

// reviewResponse approves, unless there is a retakeNote.
func (s *seeder) reviewResponse(response api.PhotoRequestResponse, retakeNote string) {
	s.clock.Advance(15 * minute)
	input := api.PhotoReviewInput{IsApproved: retakeNote == "", Note: retakeNote, ResponseVersion: response.Version}
	requireValue(s.PhotoRequests.ReviewResponse(s.ctx, s.members["maya"], response.ID, input))
}
