package event

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"awning/internal/database"
)

// Resolver loads the current payload of each entity in one batch. A payload is the same for all its readers.
// An event whose entity is absent from the result is not delivered.
type Resolver[Payload any] func(db *gorm.DB, orgID uuid.UUID, entityIDs []uuid.UUID) (map[uuid.UUID]Payload, error)

type resolver = Resolver[json.RawMessage]

// RegisterResolver sets the resolver of eventType. Clients never receive a type without one. Call it during setup only.
func RegisterResolver[Payload any](log *Log, eventType Type, resolve Resolver[Payload]) {
	log.resolvers[eventType] = func(db *gorm.DB, orgID uuid.UUID, entityIDs []uuid.UUID) (map[uuid.UUID]json.RawMessage, error) {
		payloads, err := resolve(db, orgID, entityIDs)
		if err != nil {
			return nil, err
		}
		encodedPayloads := make(map[uuid.UUID]json.RawMessage, len(payloads))
		for entityID, payload := range payloads {
			if encodedPayloads[entityID], err = json.Marshal(payload); err != nil {
				return nil, err
			}
		}
		return encodedPayloads, nil
	}
}

// ResolveRows returns the resolver of a table with id and org_id columns. present converts the loaded rows to
// their payloads, and getID returns the ID of a payload.
func ResolveRows[Row, Payload any](present func(*gorm.DB, []Row) ([]Payload, error), getID func(Payload) uuid.UUID) Resolver[Payload] {
	return func(db *gorm.DB, orgID uuid.UUID, entityIDs []uuid.UUID) (map[uuid.UUID]Payload, error) {
		var rows []Row
		if err := db.Where("org_id = ? AND id = ANY(?)", orgID, database.UUIDArray(entityIDs)).Find(&rows).Error; err != nil {
			return nil, err
		}
		payloads, err := present(db, rows)
		payloadsByID := make(map[uuid.UUID]Payload, len(payloads))
		for _, payload := range payloads {
			payloadsByID[getID(payload)] = payload
		}
		return payloadsByID, err
	}
}

// IDPayload is the payload of an event that only names its entity.
type IDPayload struct {
	ID uuid.UUID `json:"id"`
}

// ResolveToID is the Resolver of an event that only names its entity.
func ResolveToID(_ *gorm.DB, _ uuid.UUID, entityIDs []uuid.UUID) (map[uuid.UUID]IDPayload, error) {
	payloads := make(map[uuid.UUID]IDPayload, len(entityIDs))
	for _, entityID := range entityIDs {
		payloads[entityID] = IDPayload{ID: entityID}
	}
	return payloads, nil
}

// Resolved is an event with the JSON that its readers receive.
type Resolved struct {
	Event
	Frame json.RawMessage
}

// Resolve serializes each deliverable event of one organization, with one resolver call for each type.
func (l *Log) Resolve(ctx context.Context, orgID uuid.UUID, events []Event) ([]Resolved, error) {
	entityIDsByType := map[Type][]uuid.UUID{}
	for _, event := range events {
		if l.resolvers[event.Type] != nil {
			entityIDsByType[event.Type] = append(entityIDsByType[event.Type], event.EntityID)
		}
	}
	payloadsByType := map[Type]map[uuid.UUID]json.RawMessage{}
	for eventType, entityIDs := range entityIDsByType {
		payloads, err := l.resolvers[eventType](l.db.WithContext(ctx), orgID, database.DeduplicateIDs(entityIDs))
		if err != nil {
			return nil, fmt.Errorf("resolve %s events: %w", eventType, err)
		}
		payloadsByType[eventType] = payloads
	}

	var resolved []Resolved
	for _, event := range events {
		if payload, ok := payloadsByType[event.Type][event.EntityID]; ok {
			frame := fmt.Appendf(nil, `{"type":%q,"sequence":%d,"data":%s}`, event.Type, event.Sequence, payload)
			resolved = append(resolved, Resolved{Event: event, Frame: frame})
		}
	}
	return resolved, nil
}
