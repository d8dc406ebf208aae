package photorequest_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/test/apitest"
)

// listPushTexts returns the title and body of each notification that opens a photo request.
func listPushTexts(client *apitest.Client) (texts []string) {
	for _, push := range client.ListPushes() {
		if push.Data["screen"] == "PhotoRequest" {
			texts = append(texts, push.Title+" | "+push.Body)
		}
	}
	return texts
}

func TestReminderReachesOnlyMissingLocations(t *testing.T) {
	f := setUpRequest(t)
	f.sendPhoto(f.Member)

	f.Manager.Post(f.getPath("/remind"), nil).RequireStatus(http.StatusOK)

	require.Equal(t, []string{"Reminder: a photo is needed | Winter window"}, listPushTexts(f.neighbor))
	require.Empty(t, listPushTexts(f.colleague))
}

func TestSecondReminderWithinAnHourIsRefused(t *testing.T) {
	f := setUpRequest(t)
	f.Manager.Post(f.getPath("/remind"), nil).RequireStatus(http.StatusOK)

	f.Admin.Post(f.getPath("/remind"), nil).RequireError(http.StatusTooManyRequests, "reminder_too_soon")
}

func TestReminderWithoutAMissingLocationIsRefused(t *testing.T) {
	f := setUpRequest(t)
	f.sendPhoto(f.Member)
	f.declineRequest(f.neighbor)

	f.Manager.Post(f.getPath("/remind"), nil).RequireError(http.StatusConflict, "no_location_missing")
}

func TestRetakeNotifiesOnlyItsLocation(t *testing.T) {
	f := setUpRequest(t)

	f.postRetake(f.sendPhoto(f.Member), "Lights on, please")

	require.Equal(t, []string{"Retake needed: Winter window | Lights on, please"}, listPushTexts(f.colleague))
	require.Empty(t, listPushTexts(f.neighbor))
}

func TestRetractionCancelsAQueuedRetakeNotification(t *testing.T) {
	f := setUpRequest(t)
	f.postRetake(f.sendPhoto(f.Member), "Lights on, please")

	f.Manager.RetractBroadcast(f.request.BroadcastID)

	require.Empty(t, listPushTexts(f.colleague))
}
