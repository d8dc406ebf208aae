package realtime

import (
	"context"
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
}

// OpenSocket serves GET /ws.
func (h *Hub) OpenSocket(ctx context.Context, _ api.OpenSocketRequestObject) (api.OpenSocketResponseObject, error) {
	request := access.GetRequest(ctx)
	if !websocket.IsWebSocketUpgrade(request.HTTP) {
		return nil, apperror.InvalidField("Upgrade", "must be websocket")
	}
	return upgradeResponse{hub: h, request: request}, nil
}

type upgradeResponse struct {
	hub     *Hub
	request access.Request
}

// VisitOpenSocketResponse returns right after the upgrade, which frees the request's buffers and stack.
func (r upgradeResponse) VisitOpenSocketResponse(writer http.ResponseWriter) error {
	connection, err := upgrader.Upgrade(writer, r.request.HTTP, nil)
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
	if err != nil {
		socket.close()
		return err
	}
	socket.send(readyFrame)
	return nil
}
