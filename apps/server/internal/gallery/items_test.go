package gallery_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestMain(m *testing.M) { apitest.Main(m) }

type fixture struct {
	*apitest.Org
	topic    api.Topic
	downtown *uuid.UUID
}

func setUpFixture(t *testing.T) fixture {
	org := apitest.NewServer(t).CreateOrg()
	return fixture{Org: org, topic: org.CreateSharedTopic(), downtown: new(org.CreateLocation("Downtown").ID)}
}

// sendPhoto sends a photo as the manager, one minute after the previous write.
func (f fixture) sendPhoto(topic api.Topic, locationID *uuid.UUID) api.Message {
	f.Server.Clock.Advance(time.Minute)
	return f.Manager.SendPhoto(topic.ID, locationID)
}

// broadcastPhotos sends an announcement as the manager, one minute after the previous write.
func (f fixture) broadcastPhotos(photoCount int, teams ...api.Team) api.Broadcast {
	f.Server.Clock.Advance(time.Minute)
	input := apitest.NewAnnouncementInput("Winter windows", teams...)
	for range photoCount {
		input.AttachmentIDs = append(input.AttachmentIDs, f.Manager.UploadPhoto().ID)
	}
	return f.Manager.SendBroadcast(input)
}

// createTopicWithoutMember creates a topic that only the manager can read.
func (f fixture) createTopicWithoutMember() api.Topic {
	return f.Manager.CreateTopic(f.Manager.CreateWorkspace("Head office").ID, "Plans")
}

func listItems(client *apitest.Client, query string) []api.GalleryItem {
	return apitest.Decode[api.GalleryPage](client.Get("/gallery?" + query)).Items
}

func getSourceIDs(items []api.GalleryItem) (sourceIDs []uuid.UUID) {
	for _, item := range items {
		sourceIDs = append(sourceIDs, item.SourceID)
	}
	return sourceIDs
}

func TestMessagesAndBroadcastsAreMergedNewestFirst(t *testing.T) {
	f := setUpFixture(t)
	first, second, third := f.sendPhoto(f.topic, nil), f.broadcastPhotos(1), f.sendPhoto(f.topic, f.downtown)

	require.Equal(t, []uuid.UUID{third.ID, second.ID, first.ID}, getSourceIDs(listItems(f.Member, "")))
}

func TestItemNamesItsSourceMessage(t *testing.T) {
	f := setUpFixture(t)
	message := f.sendPhoto(f.topic, f.downtown)

	require.Equal(t, []api.GalleryItem{{
		Source: api.GallerySourceMessage, SourceID: message.ID, SenderID: f.Manager.MemberID, CreatedAt: message.CreatedAt,
		Attachment: *message.Attachment, LocationID: f.downtown, WorkspaceID: &f.topic.WorkspaceID, TopicID: &f.topic.ID, Sequence: &message.Sequence,
	}}, listItems(f.Member, ""))
}

func TestPagingReturnsEveryItemOnceInOrder(t *testing.T) {
	f := setUpFixture(t)
	f.broadcastPhotos(3)
	f.sendPhoto(f.topic, nil)
	f.Manager.SendPhoto(f.CreateSharedTopic().ID, nil)
	f.broadcastPhotos(3)
	f.Manager.SendPhoto(f.topic.ID, nil)

	var pagedItems []api.GalleryItem
	for path := "/gallery?limit=2"; ; {
		page := apitest.Decode[api.GalleryPage](f.Member.Get(path))
		pagedItems = append(pagedItems, page.Items...)
		if page.NextCursor == nil {
			break
		}
		path = "/gallery?limit=2&cursor=" + *page.NextCursor
	}

	require.Len(t, pagedItems, 9)
	require.Equal(t, listItems(f.Member, ""), pagedItems)
}

func TestTextAndFilesAreNotItems(t *testing.T) {
	f := setUpFixture(t)
	f.Manager.SendText(f.topic.ID, "Hello")
	file := f.Manager.UploadFile("rota.txt", []byte("Monday"))
	f.Manager.SendMessage(f.topic.ID, api.MessageInput{ClientID: uuid.New(), Kind: api.MessageKindFile, AttachmentID: &file.ID})
	input := apitest.NewAnnouncementInput("Rota")
	input.AttachmentIDs = []uuid.UUID{file.ID}
	f.Manager.SendBroadcast(input)

	require.Empty(t, listItems(f.Member, ""))
}

func TestDeletedMessageLeavesTheGallery(t *testing.T) {
	f := setUpFixture(t)
	message := f.sendPhoto(f.topic, f.downtown)

	f.Manager.Delete("/messages/" + message.ID.String()).RequireStatus(http.StatusOK)

	require.Empty(t, listItems(f.Member, ""))
}

func TestRetractedBroadcastLeavesTheGallery(t *testing.T) {
	f := setUpFixture(t)

	f.Manager.RetractBroadcast(f.broadcastPhotos(2).ID)

	require.Empty(t, listItems(f.Member, ""))
}

func TestFiltersCombine(t *testing.T) {
	f := setUpFixture(t)
	otherTopic := f.CreateSharedTopic()
	fair := apitest.Decode[api.Location](f.Admin.Post("/locations", apitest.Object{"name": "Fair", "channel": api.ChannelEvent}))
	atDowntown, atFair := f.sendPhoto(f.topic, f.downtown), f.sendPhoto(f.topic, &fair.ID)
	inOtherWorkspace, untagged, broadcast := f.sendPhoto(otherTopic, f.downtown), f.sendPhoto(f.topic, nil), f.broadcastPhotos(1)
	formatTime := func(message api.Message) string { return url.QueryEscape(message.CreatedAt.Format(time.RFC3339)) }

	for name, test := range map[string]struct {
		query       string
		expectedIDs []uuid.UUID
	}{
		"location":               {"locationId=" + fair.ID.String(), []uuid.UUID{atFair.ID}},
		"channel":                {"channel=retail", []uuid.UUID{inOtherWorkspace.ID, atDowntown.ID}},
		"workspace":              {"workspaceId=" + otherTopic.WorkspaceID.String(), []uuid.UUID{inOtherWorkspace.ID}},
		"from is inclusive":      {"from=" + formatTime(untagged), []uuid.UUID{broadcast.ID, untagged.ID}},
		"to is exclusive":        {"to=" + formatTime(atFair), []uuid.UUID{atDowntown.ID}},
		"channel and workspace":  {"channel=retail&workspaceId=" + f.topic.WorkspaceID.String(), []uuid.UUID{atDowntown.ID}},
		"location and date":      {"locationId=" + f.downtown.String() + "&from=" + formatTime(atFair), []uuid.UUID{inOtherWorkspace.ID}},
		"contradictory criteria": {"channel=retail&locationId=" + fair.ID.String(), nil},
	} {
		t.Run(name, func(t *testing.T) {
			require.Equal(t, test.expectedIDs, getSourceIDs(listItems(f.Member, test.query)))
		})
	}
}

func TestMalformedCursorIsRefused(t *testing.T) {
	setUpFixture(t).Member.Get("/gallery?cursor=x").RequireError(http.StatusBadRequest, "invalid_input")
}

func TestPhotosOfTasksAndSubmissionsAreNotItems(t *testing.T) {
	f := setUpFixture(t)
	task := apitest.NewTaskInput("Restock", f.Manager)
	task.AttachmentIDs = &[]uuid.UUID{f.Member.UploadPhoto().ID}
	f.Member.CreateTask(task)
	template := f.PublishTemplate(apitest.NewFormDefinition("Audit", api.FormField{Key: "photo", Type: api.FormFieldTypePhoto, Label: "Photo"}))
	f.Member.Submit(apitest.NewSubmissionInput(template.ID, 1, apitest.Object{"photo": []uuid.UUID{f.Member.UploadPhoto().ID}}))

	require.Empty(t, listItems(f.Member, ""))
}
