package server_test

import (
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/blob"
	"awning/internal/database"
	"awning/internal/realtime"
	"awning/internal/server"
	"awning/test/apitest"
	"awning/test/scratchdb"
)

// setUpTwoInstances returns an organization on the first instance, and its member on the second.
func setUpTwoInstances(t *testing.T, options ...apitest.Option) (org *apitest.Org, remoteMember *apitest.Client) {
	org = apitest.NewServer(t, options...).CreateOrg()
	return org, org.Member.ConnectTo(org.Server.StartInstance())
}

func TestMessageIsDeliveredLiveAcrossInstances(t *testing.T) {
	org, remoteMember := setUpTwoInstances(t)
	topic := org.CreateSharedTopic()
	socket := remoteMember.OpenSocket()

	expected := org.Manager.SendText(topic.ID, "Hello")

	require.Equal(t, expected, apitest.WaitForFrame[api.Message](socket, "message.new"))
}

func TestResendToAnotherInstanceStoresOneMessage(t *testing.T) {
	org, remoteMember := setUpTwoInstances(t)
	topic, input := org.CreateSharedTopic(), apitest.NewTextInput("Hello")

	require.Equal(t, org.Member.SendMessage(topic.ID, input), remoteMember.SendMessage(topic.ID, input))
}

func TestRemovalClosesTheSocketOnAnotherInstance(t *testing.T) {
	org, remoteMember := setUpTwoInstances(t)
	topic := org.CreateSharedTopic()
	socket := remoteMember.OpenSocket()

	org.RemoveMember(org.Member)
	org.Manager.SendText(topic.ID, "Hello")

	require.Empty(t, socket.ReadUntilClosed(realtime.CloseAccessEnded))
}

func TestTrialExpiryReachesTheSocketOnAnotherInstance(t *testing.T) {
	org, remoteMember := setUpTwoInstances(t)
	socket := remoteMember.OpenSocket()

	org.ExpireTrial()
	org.Server.RunJob("expire-trials")

	require.Equal(t, api.OrgStatusExpired, apitest.WaitForFrame[api.Org](socket, "org.updated").Status)
}

func TestSocketOnAnotherInstanceRefusesAMessageAfterTheTrialExpired(t *testing.T) {
	org, remoteMember := setUpTwoInstances(t)
	topic, socket := org.CreateSharedTopic(), remoteMember.OpenSocket()
	endTrial(org)

	socket.SendFrame("message.send", apitest.WithClientID(apitest.Object{"topicId": topic.ID, "kind": "text", "body": "Hello"}))

	require.Equal(t, "trial_expired", apitest.WaitForFrame[api.FrameError](socket, "error").Code)
}

func useInMemoryS3(t *testing.T) apitest.Option {
	endpoint := httptest.NewServer(gofakes3.New(s3mem.New(), gofakes3.WithAutoBucket(true)).Server())
	t.Cleanup(endpoint.Close)
	store, err := blob.NewS3Store(t.Context(), aws.Config{Credentials: aws.AnonymousCredentials{}}, endpoint.URL, "awning")
	require.NoError(t, err)
	return func(dependencies *server.Dependencies) { dependencies.Blobs = store }
}

func TestUploadToS3ResumesOnAnotherInstance(t *testing.T) {
	org, remoteMember := setUpTwoInstances(t, useInMemoryS3(t))
	upload := org.Member.StartUpload("notes.txt", 10)
	org.Member.Send(apitest.NewChunkRequest(upload, []byte("first"), 0, 10)).RequireStatus(http.StatusNoContent)

	require.Equal(t, "5", remoteMember.Send(newRequest("HEAD", upload.Target, nil)).Header.Get("Upload-Offset"))
	remoteMember.Send(apitest.NewChunkRequest(upload, []byte(" last"), 5, 10)).RequireStatus(http.StatusNoContent)
	remoteMember.CompleteUpload(upload).RequireStatus(http.StatusOK)

	require.Equal(t, "first last", string(org.Member.Get(apitest.GetAttachmentPath(upload.ID)).Body))
}

// runEveryJobOnTwoInstances starts a second instance, and runs each job on both at the same time.
func runEveryJobOnTwoInstances(t *testing.T, org *apitest.Org) {
	instances := []*apitest.Server{org.Server, org.Server.StartInstance()}
	for _, jobName := range org.Server.Platform.Jobs.ListJobNames() {
		var group sync.WaitGroup
		for _, instance := range instances {
			group.Go(func() { assert.NoError(t, instance.Platform.Jobs.RunJob(t.Context(), jobName), jobName) })
		}
		group.Wait()
	}
}

func TestEveryJobTakesEffectOnceWhenTwoInstancesRunIt(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	org.Member.RegisterPushToken("phone", api.PushPlatformAndroid)
	org.Member.UploadPhoto()
	topic := org.CreateSharedTopic()
	org.Server.Clock.Set(org.TrialEndsAt.Add(-time.Hour))
	org.Manager.SendText(topic.ID, "Hello")
	org.Server.Clock.Advance(2 * time.Hour)
	sequenceBefore := org.Member.GetMe().EventSequence

	runEveryJobOnTwoInstances(t, org)

	require.Equal(t, sequenceBefore+1, org.Member.GetMe().EventSequence, "the expiry event")
	require.Len(t, org.Server.Mailer.ListMessages(org.Admin.Email), 1)
	require.Len(t, org.Server.PushSender.ListPushes(org.Member.MemberID), 1)
}

func TestOverdueTaskIsReportedOnceByTwoInstances(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	input := apitest.NewTaskInput("Restock", org.Member)
	input.DueAt = new(org.Server.Clock.Now().Add(time.Hour))
	org.Member.CreateTask(input)
	org.Server.Clock.Advance(2 * time.Hour)

	runEveryJobOnTwoInstances(t, org)

	require.Len(t, org.Member.ListPushes(), 1)
}

func TestQuietHoursSummaryIsSentOnceByTwoInstances(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	org.Server.Clock.Set(org.Server.Clock.Now().Truncate(24 * time.Hour).Add(24 * time.Hour))
	requireSuccess(t, org.Member.Send(apitest.NewQuietHoursRequest(&api.QuietHours{StartMinute: 0, EndMinute: 60, TimeZone: "UTC"})))
	org.Manager.SendText(org.CreateSharedTopic().ID, "Hello")
	require.Empty(t, org.Member.ListPushes())
	org.Server.Clock.Advance(time.Hour)

	runEveryJobOnTwoInstances(t, org)

	require.Len(t, org.Member.ListPushes(), 1)
}

func TestInstancesThatStartTogetherMigrateOnce(t *testing.T) {
	databaseURL, err := scratchdb.GenerateURL("awning_test")
	require.NoError(t, err)
	require.NoError(t, scratchdb.Create(databaseURL, ""))
	t.Cleanup(func() { require.NoError(t, scratchdb.Drop(databaseURL)) })

	var group sync.WaitGroup
	for range 3 {
		db, err := database.Open(databaseURL, 3)
		require.NoError(t, err)
		group.Go(func() {
			var repeatedStepCount int
			assert.NoError(t, server.Migrate(t.Context(), db))
			assert.NoError(t, db.Raw("SELECT count(*) - count(DISTINCT version_id) FROM goose_db_version").Scan(&repeatedStepCount).Error)
			assert.Zero(t, repeatedStepCount)
			assert.NoError(t, database.Close(db))
		})
	}
	group.Wait()
}
