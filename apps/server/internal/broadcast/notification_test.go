package broadcast_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"awning/test/apitest"
	"awning/test/fake"
)

func TestRecipientIsNotifiedOfADirective(t *testing.T) {
	f, directive := setUpDirective(t)

	expected := fake.Push{
		Title: "Directive from Max Manager",
		Body:  "Winter window",
		Data:  map[string]string{"screen": "BroadcastDetail", "broadcastId": directive.ID.String()},
	}
	require.Equal(t, []fake.Push{expected}, f.Member.ListPushes())
}

func TestSenderAndNonRecipientAreNotNotified(t *testing.T) {
	f, _ := setUpDirective(t)

	require.Empty(t, f.Manager.ListPushes())
	require.Empty(t, f.Admin.ListPushes())
}

func TestRecipientWhoAlreadyOpenedItIsNotNotified(t *testing.T) {
	f, directive := setUpDirective(t)

	f.Member.MarkBroadcastRead(directive.ID)

	require.Empty(t, f.Member.ListPushes())
}

func TestBroadcastRetractedBeforeDeliveryNotifiesNobody(t *testing.T) {
	f, directive := setUpDirective(t)

	f.Manager.RetractBroadcast(directive.ID)

	require.Empty(t, f.Member.ListPushes())
}

func TestReminderNotifiesOnlyThosePending(t *testing.T) {
	f, directive := setUpDirective(t)
	f.Member.MarkBroadcastRead(directive.ID)
	f.colleague.AcknowledgeBroadcast(directive.ID)

	f.remindRecipients(directive).RequireStatus(http.StatusOK)

	pushes := f.Member.ListPushes()
	require.Len(t, pushes, 1)
	require.Equal(t, "Reminder from Max Manager", pushes[0].Title)
	require.Empty(t, f.colleague.ListPushes())
}

func TestReminderIsAllowedAgainAfterAnHour(t *testing.T) {
	f, directive := setUpDirective(t)
	f.remindRecipients(directive).RequireStatus(http.StatusOK)

	f.Server.Clock.Advance(time.Hour - time.Second)
	f.remindRecipients(directive).RequireError(http.StatusTooManyRequests, "reminder_too_soon")
	f.Server.Clock.Advance(time.Second)
	f.remindRecipients(directive).RequireStatus(http.StatusOK)
}

func TestConcurrentRemindersSendOne(t *testing.T) {
	f, directive := setUpDirective(t)

	responses := apitest.SendConcurrently(5, func(int) apitest.Response { return f.remindRecipients(directive) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusTooManyRequests: 4}, apitest.CountStatuses(responses))
}

func TestReminderWithNobodyPendingIsRefused(t *testing.T) {
	f, directive := setUpDirective(t)
	f.Member.AcknowledgeBroadcast(directive.ID)
	f.colleague.AcknowledgeBroadcast(directive.ID)

	f.remindRecipients(directive).RequireError(http.StatusConflict, "nobody_pending")
}

func TestReminderOfARetractedBroadcastIsRefused(t *testing.T) {
	f, directive := setUpDirective(t)
	f.Manager.RetractBroadcast(directive.ID)

	f.remindRecipients(directive).RequireError(http.StatusConflict, "broadcast_retracted")
}
