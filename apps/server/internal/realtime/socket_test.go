package realtime_test

import (
	"context"
	"encoding/json"
	"net/http"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/audience"
	"awning/internal/event"
	"awning/test/apitest"
)

func emitEvent(t *testing.T, org *apitest.Org, eventType event.Type, reader *apitest.Client) {
	require.NoError(t, org.Server.Platform.Events.Transact(t.Context(), org.ID, func(tx *event.Tx) error {
		tx.Emit(eventType, org.ID, audience.ForMember(reader.MemberID))
		return nil
	}))
}

func TestPingIsAnsweredWithPong(t *testing.T) {
	socket := apitest.NewServer(t).CreateOrg().Member.OpenSocket()

	socket.SendFrame("ping", nil)

	socket.ReadUntil("pong")
}

func TestFrameAbove64KiBClosesTheSocket(t *testing.T) {
	socket := apitest.NewServer(t).CreateOrg().Member.OpenSocket()

	socket.SendFrame("ping", strings.Repeat("a", 64<<10))

	socket.ReadUntilClosed(websocket.CloseMessageTooBig)
}

func TestPanicInAFrameHandlerFailsOnlyThatFrame(t *testing.T) {
	server := apitest.NewServer(t)
	server.Platform.Sockets.RegisterFrameHandler("test.panic", func(context.Context, access.Principal, json.RawMessage) (api.FrameAck, error) {
		panic("handler failed")
	})
	socket := server.CreateOrg().Member.OpenSocket()

	socket.SendFrame("test.panic", nil)
	socket.SendFrame("ping", nil)

	require.Equal(t, http.StatusInternalServerError, apitest.WaitForFrame[api.FrameError](socket, "error").Status)
	socket.ReadUntil("pong")
}

func TestDispatchIsRepeatedAfterAPanicInAResolver(t *testing.T) {
	server := apitest.NewServer(t)
	var hasPanicked atomic.Bool
	event.RegisterResolver(server.Platform.Events, event.TypeAccessChanged, func(db *gorm.DB, orgID uuid.UUID, ids []uuid.UUID) (map[uuid.UUID]event.IDPayload, error) {
		if !hasPanicked.Swap(true) {
			panic("resolver failed")
		}
		return event.ResolveToID(db, orgID, ids)
	})
	org := server.CreateOrg()
	socket := org.Member.OpenSocket()

	emitEvent(t, org, event.TypeAccessChanged, org.Member)

	socket.ReadUntil(string(event.TypeAccessChanged))
}

func TestSocketThatStopsReadingIsClosedWithoutAffectingOthers(t *testing.T) {
	server := apitest.NewServer(t)
	event.RegisterResolver(server.Platform.Events, "test.large", func(_ *gorm.DB, orgID uuid.UUID, _ []uuid.UUID) (map[uuid.UUID]string, error) {
		return map[uuid.UUID]string{orgID: strings.Repeat("a", 512<<10)}, nil
	})
	org := server.CreateOrg()
	topic := org.CreateSharedTopic()
	org.Member.OpenSocket()
	readingSocket := org.Manager.OpenSocket()

	// 32 MiB exceeds the kernel's buffers and the send queue together.
	for range 64 {
		emitEvent(t, org, "test.large", org.Member)
	}
	org.Admin.SendText(topic.ID, "Hello")

	readingSocket.ReadUntil("message.new")
	require.Eventually(t, func() bool { return server.Platform.Sockets.CountSockets() == 1 }, 10*time.Second, 10*time.Millisecond)
}

func TestShutdownTellsClientsToReconnect(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	socket := org.Member.OpenSocket()

	org.Server.Close()

	socket.ReadUntilClosed(websocket.CloseGoingAway)
}
