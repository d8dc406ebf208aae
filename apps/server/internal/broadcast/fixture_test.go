package broadcast_test

import (
	"testing"

	"github.com/google/uuid"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestMain(m *testing.M) { apitest.Main(m) }

// fixture is an organization whose team East holds the manager, Member and colleague. The admin is outside it.
type fixture struct {
	*apitest.Org
	colleague *apitest.Client
	east      api.Team
}

func setUpTeam(t *testing.T) fixture {
	org := apitest.NewServer(t).CreateOrg()
	colleague := org.AddMember(api.RoleMember, "Zoë Colleague")
	return fixture{Org: org, colleague: colleague, east: org.CreateTeam("East", org.Manager, org.Member, colleague)}
}

// setUpDirective also sends a directive with a photo from the manager to East.
func setUpDirective(t *testing.T) (fixture, api.Broadcast) {
	f := setUpTeam(t)
	input := apitest.NewDirectiveInput("Winter window", f.east)
	input.Body, input.AttachmentIDs = "Follow the planogram.", []uuid.UUID{f.Manager.UploadPhoto().ID}
	return f, f.Manager.SendBroadcast(input)
}

type totals struct{ recipients, read, acknowledged, pending int }

func getTotals(stats api.BroadcastStats) totals {
	return totals{recipients: stats.RecipientCount, read: stats.ReadCount, acknowledged: stats.AcknowledgedCount, pending: stats.PendingCount}
}

func (f fixture) fetchTotals(broadcast api.Broadcast) totals {
	return getTotals(*f.Manager.GetBroadcast(broadcast.ID).Stats)
}

func (f fixture) listReceipts(broadcast api.Broadcast, query string) api.BroadcastReceiptPage {
	return apitest.Decode[api.BroadcastReceiptPage](f.Manager.Get(apitest.GetBroadcastPath(broadcast.ID) + "/receipts?" + query))
}

func (f fixture) remindRecipients(broadcast api.Broadcast) apitest.Response {
	return f.Manager.Post(apitest.GetBroadcastPath(broadcast.ID)+"/remind", nil)
}

func getMemberIDs(page api.BroadcastReceiptPage) []uuid.UUID {
	var memberIDs []uuid.UUID
	for _, receipt := range page.Items {
		memberIDs = append(memberIDs, receipt.MemberID)
	}
	return memberIDs
}

func listTitles(client *apitest.Client, query string) []string {
	var titles []string
	for _, broadcast := range apitest.Decode[api.BroadcastPage](client.Get("/broadcasts?" + query)).Items {
		titles = append(titles, broadcast.Title)
	}
	return titles
}

func getBadgeCount(client *apitest.Client) int { return client.GetMe().Badges["broadcasts"] }

func getAttachmentPath(broadcast api.Broadcast) string {
	return "/attachments/" + broadcast.AttachmentIDs[0].String()
}
