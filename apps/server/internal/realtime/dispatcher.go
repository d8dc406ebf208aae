package realtime

import (
	"context"
	"errors"
	"maps"
	"slices"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"

	"awning/internal/access"
	"awning/internal/audience"
	"awning/internal/event"
)

const dispatchBatchSize = 200

// dispatcher reads one organization's event log and sends each event to its connected readers.
type dispatcher struct {
	hub     *Hub
	orgID   uuid.UUID
	signals chan struct{}
	stop    context.CancelFunc
	// sequence is the last event that was dispatched.
	sequence atomic.Int64

	mutex   sync.Mutex
	sockets map[*socket]struct{}
}

func startDispatcher(hub *Hub, orgID uuid.UUID, sequence int64) *dispatcher {
	ctx, stop := context.WithCancel(hub.ctx)
	d := &dispatcher{hub: hub, orgID: orgID, signals: make(chan struct{}, 1), stop: stop, sockets: map[*socket]struct{}{}}
	d.sequence.Store(sequence)
	hub.goroutines.Go(func() { d.run(ctx) })
	return d
}

func (d *dispatcher) signal() {
	select {
	case d.signals <- struct{}{}:
	default:
	}
}

func (d *dispatcher) addSocket(socket *socket) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	d.sockets[socket] = struct{}{}
}

func (d *dispatcher) removeSocket(socket *socket) (isEmpty bool) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	delete(d.sockets, socket)
	return len(d.sockets) == 0
}

func (d *dispatcher) listSockets() []*socket {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	return slices.Collect(maps.Keys(d.sockets))
}

func (d *dispatcher) run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-d.signals:
			if err := d.dispatchBatch(ctx); err != nil && ctx.Err() == nil {
				d.hub.Logger.Error("dispatch events", "orgId", d.orgID, "error", err)
			}
		}
	}
}

// dispatchBatch finishes every query before it sends, so that a batch that failed can be repeated.
func (d *dispatcher) dispatchBatch(ctx context.Context) (err error) {
	defer convertPanic(&err)
	events, err := d.hub.Events.ListAfter(ctx, d.orgID, d.sequence.Load(), dispatchBatchSize)
	if err != nil || len(events) == 0 {
		return err
	}
	socketsByMember, err := d.closeRevokedSockets(ctx, events)
	if err != nil {
		return err
	}
	readersByAudience, err := d.findConnectedReaders(ctx, events, socketsByMember)
	if err != nil {
		return err
	}
	lastSequence, isBatchFull := events[len(events)-1].Sequence, len(events) == dispatchBatchSize
	events = slices.DeleteFunc(events, func(e event.Event) bool { return len(readersByAudience[e.Audience]) == 0 })
	resolvedEvents, err := d.hub.Events.Resolve(ctx, d.orgID, events)
	if err != nil {
		return err
	}

	for _, resolved := range resolvedEvents {
		for _, memberID := range readersByAudience[resolved.Audience] {
			for _, socket := range socketsByMember[memberID] {
				socket.send(resolved.Frame)
			}
		}
	}
	d.sequence.Store(lastSequence)
	if isBatchFull {
		d.signal()
	}
	return nil
}

// closeRevokedSockets authenticates again the members whose access events changed, and returns the remaining sockets.
func (d *dispatcher) closeRevokedSockets(ctx context.Context, events []event.Event) (map[uuid.UUID][]*socket, error) {
	isAffected := map[uuid.UUID]bool{}
	for _, e := range events {
		if e.Type == event.TypeAccessChanged || e.Type == event.TypeSessionEnded {
			isAffected[e.Audience.ID] = true
		}
	}
	sockets := d.listSockets()
	socketsByMember := make(map[uuid.UUID][]*socket, len(sockets))
	for _, socket := range sockets {
		memberID := socket.principal.MemberID
		if isAffected[memberID] {
			_, err := d.hub.Authenticator.ReloadMember(ctx, socket.principal)
			if isAccessEnded(err) {
				d.hub.closeSocket(socket, CloseAccessEnded)
				continue
			}
			if err != nil {
				return nil, err
			}
		}
		socketsByMember[memberID] = append(socketsByMember[memberID], socket)
	}
	return socketsByMember, nil
}

func isAccessEnded(err error) bool {
	return errors.Is(err, access.ErrUnauthenticated) || errors.Is(err, access.ErrNoMembership)
}

func (d *dispatcher) findConnectedReaders(ctx context.Context, events []event.Event, socketsByMember map[uuid.UUID][]*socket) (map[audience.Audience][]uuid.UUID, error) {
	connectedMemberIDs := slices.Collect(maps.Keys(socketsByMember))
	readersByAudience := map[audience.Audience][]uuid.UUID{}
	for _, e := range events {
		if _, isKnown := readersByAudience[e.Audience]; isKnown {
			continue
		}
		var readerIDs []uuid.UUID
		var err error
		switch e.Audience.Kind {
		case audience.KindOrg:
			readerIDs = connectedMemberIDs
		case audience.KindMember:
			readerIDs = []uuid.UUID{e.Audience.ID}
		default:
			readerIDs, err = d.hub.Audiences.FilterReaders(d.hub.DB.WithContext(ctx), e.Audience, connectedMemberIDs)
		}
		if err != nil {
			return nil, err
		}
		readersByAudience[e.Audience] = readerIDs
	}
	return readersByAudience, nil
}
