package realtime

import (
	"context"
	"errors"
	"net/http"
	"sync"

	"github.com/gorilla/websocket"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
)

// The socket authenticates by an explicit token and never by a cookie, so another site's page gains nothing by
// connecting. The origin is therefore not checked.
var upgrader = websocket.Upgrader{
	ReadBufferSize:  1024,
	WriteBufferSize: 4096,
	WriteBufferPool: &sync.Pool{},
	CheckOrigin:     func(*http.Request) bool { return true },
	// The router writes the refusal, in the API's error format.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// OpenSocket serves GET /ws.
func (h *Hub) OpenSocket(ctx context.Context, _ api.OpenSocketRequestObject) (api.OpenSocketResponseObject, error) {
	return upgradeResponse{hub: h, request: access.GetRequest(ctx)}, nil
}

type upgradeResponse struct {
	hub     *Hub
	request access.Request
}

// VisitOpenSocketResponse returns right after the upgrade, which frees the request's buffers and stack.
func (r upgradeResponse) VisitOpenSocketResponse(writer http.ResponseWriter) error {
	connection, err := upgrader.Upgrade(writer, r.request.HTTP, nil)
	if handshakeErr, ok := errors.AsType[websocket.HandshakeError](err); ok {
		return apperror.InvalidField("Upgrade", handshakeErr.Error())
	}
	if err != nil {
		return err
	}
	hub, socket := r.hub, &socket{connection: connection, principal: r.request.Principal}
	ctx := r.request.HTTP.Context()
	err = hub.subscribe(ctx, socket, func() {
		socket.readFrames(func(frame []byte) { hub.handleFrame(socket, frame) })
	})
	if err == nil {
		// Authenticate again: the dispatcher has missed a removal that committed before the subscription.
		_, err = hub.Authenticator.ReloadMember(ctx, socket.principal)
	}
	// The connection no longer speaks HTTP, so a close code reports each failure.
	switch {
	case err == nil:
		socket.send(readyFrame)
	case isAccessEnded(err):
		hub.closeSocket(socket, CloseAccessEnded)
	default:
		hub.Logger.Warn("open socket", "memberId", socket.principal.MemberID, "error", err)
		hub.closeSocket(socket, websocket.CloseTryAgainLater)
	}
	return nil
}
