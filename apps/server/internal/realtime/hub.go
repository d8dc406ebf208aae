// Package realtime delivers events to WebSocket clients and handles the frames that they send.
package realtime

import (
	"context"
	"errors"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/audience"
	"awning/internal/event"
)

// pollInterval is how soon an instance notices the writes of other instances.
const pollInterval = 200 * time.Millisecond

var errHubClosed = errors.New("the hub is closed")

// Dependencies are what a Hub needs.
type Dependencies struct {
	DB            *gorm.DB
	Logger        *slog.Logger
	Events        *event.Log
	Audiences     *audience.Registry
	Authenticator *access.Authenticator
}

// Hub holds the sockets of this instance, with one dispatcher for each organization that has any.
type Hub struct {
	Dependencies
	frameHandlers map[string]FrameHandler

	ctx        context.Context
	cancel     context.CancelFunc
	goroutines sync.WaitGroup

	mutex       sync.Mutex
	dispatchers map[uuid.UUID]*dispatcher
}

// NewHub starts a hub. Close stops it.
func NewHub(dependencies Dependencies) *Hub {
	hub := &Hub{Dependencies: dependencies, frameHandlers: map[string]FrameHandler{}, dispatchers: map[uuid.UUID]*dispatcher{}}
	hub.ctx, hub.cancel = context.WithCancel(context.Background())
	hub.Events.AddCommitListener(func(orgID uuid.UUID) {
		if dispatcher := hub.getDispatcher(orgID); dispatcher != nil {
			dispatcher.signal()
		}
	})
	hub.goroutines.Go(func() { hub.runPeriodically(pollInterval, hub.pollCounters) })
	hub.goroutines.Go(func() { hub.runPeriodically(pingInterval, hub.pingSockets) })
	return hub
}

// Close closes every socket with code 1001 and waits for the frames in progress.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.cancel()
	h.mutex.Unlock()
	for _, socket := range h.listSockets() {
		h.closeSocket(socket, websocket.CloseGoingAway)
	}
	h.goroutines.Wait()
}

// CountSockets returns the number of open sockets.
func (h *Hub) CountSockets() int { return len(h.listSockets()) }

// closeSocket ends delivery at once. It sends code in the background, because the client may have stopped reading.
func (h *Hub) closeSocket(socket *socket, code int) {
	socket.stopSending()
	go socket.closeWithCode(code)
}

// subscribe delivers to socket every event that commits after it returns, and runs serve until the socket ends.
func (h *Hub) subscribe(ctx context.Context, socket *socket, serve func()) error {
	orgID := socket.principal.OrgID
	counter, err := h.Events.GetCounter(ctx, orgID)
	if err != nil {
		return err
	}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.ctx.Err() != nil {
		return errHubClosed
	}
	dispatcher := h.dispatchers[orgID]
	if dispatcher == nil {
		dispatcher = startDispatcher(h, orgID, counter.Sequence)
		h.dispatchers[orgID] = dispatcher
	}
	dispatcher.addSocket(socket)
	h.goroutines.Go(func() {
		serve()
		socket.close()
		h.unsubscribe(dispatcher, socket)
	})
	return nil
}

func (h *Hub) unsubscribe(dispatcher *dispatcher, socket *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if isEmpty := dispatcher.removeSocket(socket); isEmpty {
		dispatcher.stop()
		delete(h.dispatchers, dispatcher.orgID)
	}
}

func (h *Hub) getDispatcher(orgID uuid.UUID) *dispatcher {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return h.dispatchers[orgID]
}

func (h *Hub) copyDispatchers() map[uuid.UUID]*dispatcher {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return maps.Clone(h.dispatchers)
}

func (h *Hub) listSockets() []*socket {
	var sockets []*socket
	for _, dispatcher := range h.copyDispatchers() {
		sockets = append(sockets, dispatcher.listSockets()...)
	}
	return sockets
}

func (h *Hub) runPeriodically(interval time.Duration, run func()) {
	ticker := time.NewTicker(interval)
	defer ticker.Stop()
	for {
		select {
		case <-h.ctx.Done():
			return
		case <-ticker.C:
			run()
		}
	}
}

// pollCounters also retries a dispatch that failed, because its dispatcher is still behind the counter.
func (h *Hub) pollCounters() {
	dispatchers := h.copyDispatchers()
	if len(dispatchers) == 0 {
		return
	}
	counters, err := h.Events.ListCounters(h.ctx, slices.Collect(maps.Keys(dispatchers)))
	if err != nil && h.ctx.Err() == nil {
		h.Logger.Error("poll event counters", "error", err)
	}
	for _, counter := range counters {
		if dispatcher := dispatchers[counter.OrgID]; counter.Sequence > dispatcher.sequence.Load() {
			dispatcher.signal()
		}
	}
}

func (h *Hub) pingSockets() {
	for _, socket := range h.listSockets() {
		h.goroutines.Go(socket.ping)
	}
}
