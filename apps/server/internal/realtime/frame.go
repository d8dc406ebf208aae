package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"runtime/debug"
	"time"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
)

const frameTimeout = 30 * time.Second

var (
	readyFrame = json.RawMessage(`{"type":"ready"}`)
	pongFrame  = json.RawMessage(`{"type":"pong"}`)
)

// FrameHandler performs the write that a client frame asks for, and returns the data of its ack.
// principal is current. The handler validates data and performs the trial check.
type FrameHandler func(ctx context.Context, principal access.Principal, data json.RawMessage) (api.FrameAck, error)

// RegisterFrameHandler sets the handler of frameType. Call it during setup only.
func (h *Hub) RegisterFrameHandler(frameType string, handler FrameHandler) {
	h.frameHandlers[frameType] = handler
}

type frame[Data any] struct {
	Type string `json:"type"`
	Data Data   `json:"data"`
}

func (h *Hub) handleFrame(socket *socket, encodedFrame []byte) {
	var request frame[json.RawMessage]
	if err := json.Unmarshal(encodedFrame, &request); err != nil {
		h.sendError(socket, nil, apperror.InvalidField("frame", "is not a JSON object with a type"))
		return
	}
	if request.Type == "ping" {
		socket.send(pongFrame)
		return
	}
	ack, err := h.runFrameHandler(socket, request)
	if err != nil {
		h.sendError(socket, request.Data, err)
		return
	}
	h.sendFrame(socket, "ack", ack)
}

func (h *Hub) runFrameHandler(socket *socket, request frame[json.RawMessage]) (_ api.FrameAck, err error) {
	defer convertPanic(&err)
	handler := h.frameHandlers[request.Type]
	if handler == nil {
		return api.FrameAck{}, apperror.InvalidField("type", "is not a known frame type")
	}
	// A shutdown lets the write finish, as it does for an HTTP request.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(h.ctx), frameTimeout)
	defer cancel()
	principal, err := h.Authenticator.ReloadMember(ctx, socket.principal)
	if err != nil {
		return api.FrameAck{}, err
	}
	return handler(ctx, principal, request.Data)
}

// convertPanic, when deferred, turns a panic into *err. The hub's goroutines run outside the HTTP server's recovery.
func convertPanic(err *error) {
	if value := recover(); value != nil {
		*err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
	}
}

func (h *Hub) sendError(socket *socket, requestData json.RawMessage, err error) {
	appErr := apperror.From(err)
	if appErr.Status >= http.StatusInternalServerError {
		h.Logger.Error("handle socket frame", "memberId", socket.principal.MemberID, "error", err)
	}
	// Malformed data has no clientId to answer with.
	var identity struct {
		ClientID *string `json:"clientId"`
	}
	_ = json.Unmarshal(requestData, &identity)
	h.sendFrame(socket, "error", api.FrameError{ClientID: identity.ClientID, Status: appErr.Status, Code: appErr.Code, Message: appErr.Message})
}

func (h *Hub) sendFrame(socket *socket, frameType string, data any) {
	encodedFrame, err := json.Marshal(frame[any]{Type: frameType, Data: data})
	if err != nil {
		h.Logger.Error("encode socket frame", "type", frameType, "error", err)
		return
	}
	socket.send(encodedFrame)
}
