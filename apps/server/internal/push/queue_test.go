package push_test

import (
	"context"
	"errors"
	"net/http"
	"strconv"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/event"
	"awning/internal/push"
	"awning/internal/server"
	"awning/test/apitest"
)

func TestMain(m *testing.M) { apitest.Main(m) }

func setUpTopic(t *testing.T, options ...apitest.Option) (*apitest.Org, api.Topic) {
	org := apitest.NewServer(t, options...).CreateOrg()
	return org, org.CreateSharedTopic()
}

// setUpFailedDelivery sends a message whose push reaches the admin and fails once for the member.
func setUpFailedDelivery(t *testing.T) (*apitest.Org, api.Message) {
	org, topic := setUpTopic(t)
	org.Server.PushSender.SetSendError(org.Member.MemberID, errors.New("gateway refused"))
	message := org.Manager.SendText(topic.ID, "Hello")
	require.Empty(t, org.Member.ListPushes())
	org.Server.PushSender.SetSendError(org.Member.MemberID, nil)
	return org, message
}

func TestRetryWaitsForItsDelay(t *testing.T) {
	org, _ := setUpFailedDelivery(t)

	org.Server.Clock.Advance(4 * time.Second)

	require.Empty(t, org.Member.ListPushes())
}

func TestRetryReachesOnlyTheRecipientThatFailed(t *testing.T) {
	org, _ := setUpFailedDelivery(t)

	org.Server.Clock.Advance(5 * time.Second)

	require.Len(t, org.Member.ListPushes(), 1)
	require.Len(t, org.Admin.ListPushes(), 1)
}

func TestRetrySkipsAMessageDeletedMeanwhile(t *testing.T) {
	org, message := setUpFailedDelivery(t)

	org.Manager.Delete("/messages/" + message.ID.String()).RequireStatus(http.StatusOK)
	org.Server.Clock.Advance(time.Minute)

	require.Empty(t, org.Member.ListPushes())
}

func TestDeliveryIsDroppedAfterADay(t *testing.T) {
	org, _ := setUpFailedDelivery(t)

	org.Server.Clock.Advance(24 * time.Hour)

	require.Empty(t, org.Member.ListPushes())
	require.Zero(t, org.Server.CountRows("push_deliveries"))
}

func TestDeliveryClaimedByACrashedInstanceResumesWhenItsLeaseEnds(t *testing.T) {
	org, topic := setUpTopic(t)
	org.Manager.SendText(topic.ID, "Hello")
	crashing := org.Server.StartInstance()
	crashing.Services.Push.RegisterComposer("message.new", func(context.Context, event.Event) (push.Notification, error) { panic("crash") })
	require.Panics(t, func() { crashing.RunJob(push.DeliveryJobName) })
	require.Empty(t, org.Member.ListPushes())

	org.Server.Clock.Advance(time.Minute)

	require.Len(t, org.Member.ListPushes(), 1)
}

func TestTwoInstancesSendEachPushOnce(t *testing.T) {
	org, topic := setUpTopic(t)
	org.Member.RegisterPushToken("phone", api.PushPlatformAndroid)
	for index := range 20 {
		org.Manager.SendText(topic.ID, strconv.Itoa(index))
	}

	var group sync.WaitGroup
	for _, instance := range []*apitest.Server{org.Server, org.Server.StartInstance()} {
		group.Go(func() { assert.NoError(t, instance.Platform.Jobs.RunJob(t.Context(), push.DeliveryJobName)) })
	}
	group.Wait()

	require.Len(t, org.Server.PushSender.ListPushes(org.Member.MemberID), 20)
}

func TestAudienceLargerThanOneBatchIsSentOnce(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	var members []*apitest.Client
	for index := range 20 {
		members = append(members, org.AddMember(api.RoleMember, "Member "+strconv.Itoa(index)))
	}

	org.Manager.SendText(org.Manager.CreateTopic(org.Manager.CreateWorkspace("Everyone", members...).ID, "News").ID, "Hello")

	for _, member := range members {
		require.Len(t, member.ListPushes(), 1)
	}
}

func TestAudienceAbove250IsSentWithoutBadgeCounts(t *testing.T) {
	org, topic := setUpTopic(t)
	org.Member.RegisterPushToken("phone", api.PushPlatformIos)
	require.NoError(t, org.Server.Platform.DB.Exec(`
		WITH added AS (
			INSERT INTO members (id, org_id, user_id, display_name, role, active, version)
			SELECT gen_random_uuid(), ?, gen_random_uuid(), 'Member', 'member', true, 1 FROM generate_series(1, 250)
			RETURNING id, org_id
		), joined AS (
			INSERT INTO workspace_members (workspace_id, member_id, org_id) SELECT ?, id, org_id FROM added
		)
		INSERT INTO push_tokens (token, org_id, member_id, session_id, platform)
		SELECT added.id, added.org_id, added.id, session_id, 'ios' FROM added, push_tokens`, org.ID, topic.WorkspaceID).Error)

	org.Manager.SendText(topic.ID, "Hello")

	require.Nil(t, org.Member.ListPushes()[0].BadgeCount)
}

func TestRemovedMemberGetsNoPush(t *testing.T) {
	org, topic := setUpTopic(t)
	org.Manager.SendText(topic.ID, "Hello")

	org.RemoveMember(org.Member)

	require.Empty(t, org.Member.ListPushes())
}

func TestLongMessageIsCutToFitThePayloadLimit(t *testing.T) {
	org, topic := setUpTopic(t)

	org.Manager.SendText(topic.ID, strings.Repeat("🧣", 4000))

	require.Less(t, len(org.Member.ListPushes()[0].Body), 2048)
}

func TestTokenIsStoredWhilePushIsOff(t *testing.T) {
	org, _ := setUpTopic(t, func(dependencies *server.Dependencies) { dependencies.PushSender = nil })

	org.Member.RegisterPushToken("phone", api.PushPlatformIos)

	require.Equal(t, 1, org.Server.CountRows("push_tokens"))
}
