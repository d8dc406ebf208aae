package event

import (
	"context"
	"net/http"

	"gorm.io/gorm"

	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/apperror"
	"awning/internal/pagination"
)

// MaxCatchUpEvents is the largest backlog that a client replays. Beyond it, fetching the lists again is cheaper.
const MaxCatchUpEvents = 10_000

var errCursorExpired = apperror.New(http.StatusGone, "cursor_expired", "after is outside the retained events or too far behind")

// ListForMember returns one page of the events above after that principal can read now.
// It returns 410 cursor_expired when the client must drop its cache.
func (l *Log) ListForMember(ctx context.Context, principal access.Principal, after int64, limit int) (api.EventPage, error) {
	counter, err := l.GetCounter(ctx, principal.OrgID)
	if err != nil {
		return api.EventPage{}, err
	}
	if after < counter.PrunedSequence || after > counter.Sequence {
		return api.EventPage{}, errCursorExpired
	}

	visibleEvents := l.db.WithContext(ctx).Model(&Event{}).
		Where("org_id = ? AND sequence > ? AND sequence <= ?", principal.OrgID, after, counter.Sequence).
		Where(l.audiences.BuildReadCondition("events", principal.MemberID)).
		Order("sequence").Session(&gorm.Session{})
	if counter.Sequence-after > MaxCatchUpEvents {
		var excessSequences []int64
		if err := visibleEvents.Offset(MaxCatchUpEvents).Limit(1).Pluck("sequence", &excessSequences).Error; err != nil {
			return api.EventPage{}, err
		}
		if len(excessSequences) > 0 {
			return api.EventPage{}, errCursorExpired
		}
	}

	var events []Event
	if err := visibleEvents.Limit(limit + 1).Find(&events).Error; err != nil {
		return api.EventPage{}, err
	}
	// Check again: cleanup may have deleted part of this page since the counter was read.
	latestCounter, err := l.GetCounter(ctx, principal.OrgID)
	if err != nil {
		return api.EventPage{}, err
	}
	if after < latestCounter.PrunedSequence {
		return api.EventPage{}, errCursorExpired
	}
	page := api.EventPage{Items: []api.ServerEvent{}, LastSequence: counter.Sequence, HasMore: len(events) > limit}
	if page.HasMore {
		events = events[:limit]
		page.LastSequence = events[limit-1].Sequence
	}
	resolved, err := l.Resolve(ctx, principal.OrgID, events)
	for _, event := range resolved {
		page.Items = append(page.Items, event.Frame)
	}
	return page, err
}

// ListEvents serves GET /events.
func (l *Log) ListEvents(ctx context.Context, request api.ListEventsRequestObject) (api.ListEventsResponseObject, error) {
	page, err := l.ListForMember(ctx, access.GetPrincipal(ctx), request.Params.After, pagination.GetLimit(request.Params.Limit))
	return api.ListEvents200JSONResponse(page), err
}
