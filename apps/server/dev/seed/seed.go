// Package seed fills an empty development database with a demo chain, through the real services.
package seed

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"awning/dev/illustration"
	"awning/internal/access"
	"awning/internal/api"
	"awning/internal/org"
	"awning/internal/server"
	"awning/test/fake"
)

const day = 24 * time.Hour

// seeder performs writes at chosen times. Its methods panic on an error, which SeedIfEmpty returns.
type seeder struct {
	server.Services
	ctx      context.Context
	instance *server.Server
	clock    *fake.Clock
	now      time.Time
	// members is keyed by first name in lower case, and the other maps by name or title.
	members   map[string]access.Principal
	locations map[string]uuid.UUID
	teams     map[string]uuid.UUID
	topics    map[string]uuid.UUID
}

// SeedIfEmpty does nothing when the database has an organization.
func SeedIfEmpty(ctx context.Context, dependencies server.Dependencies) (err error) {
	var orgCount int64
	if err := dependencies.DB.Model(&org.Org{}).Count(&orgCount).Error; err != nil || orgCount > 0 {
		return err
	}
	now := dependencies.Clock.Now()
	clock := fake.NewClock(now)
	dependencies.Clock = clock
	instance, err := server.New(dependencies)
	if err != nil {
		return err
	}
	defer instance.Close()
	defer func() {
		if failure := recover(); failure != nil {
			err = fmt.Errorf("%v", failure)
		}
	}()

	s := &seeder{
		Services: instance.Services, ctx: ctx, instance: instance, clock: clock, now: now,
		members: map[string]access.Principal{}, locations: map[string]uuid.UUID{}, teams: map[string]uuid.UUID{}, topics: map[string]uuid.UUID{},
	}
	s.seedOrgs()
	s.seedChat()
	s.seedMedia()
	s.seedGallery()
	s.seedBroadcasts()
	s.seedPhotoRequest()
	s.seedTasks()
	s.seedForms()
	s.seedDirectMessages()
	return nil
}

// setAge makes the following writes happen age before now.
func (s *seeder) setAge(age time.Duration) { s.clock.Set(s.now.Add(-age)) }

// startUpload stores all of content and leaves the upload incomplete.
func (s *seeder) startUpload(memberKey string, input api.UploadInput, content []byte) uuid.UUID {
	principal := s.members[memberKey]
	input.Bytes = int64(len(content))
	upload := requireValue(s.Attachments.StartUpload(s.ctx, principal, input))
	contentRange := fmt.Sprintf("bytes 0-%d/%d", len(content)-1, len(content))
	requireValue(s.Attachments.AppendChunk(s.ctx, principal, upload.ID, contentRange, bytes.NewReader(content)))
	return upload.ID
}

func (s *seeder) uploadFile(memberKey, fileName string, content []byte) uuid.UUID {
	uploadID := s.startUpload(memberKey, api.UploadInput{FileName: fileName}, content)
	return requireValue(s.Attachments.CompleteUpload(s.ctx, s.members[memberKey], uploadID)).ID
}

func (s *seeder) uploadIllustration(memberKey string, scene illustration.Scene, variant int) uuid.UUID {
	return s.uploadFile(memberKey, "photo.jpg", requireValue(illustration.RenderJPEG(scene, variant)))
}

func requireNoError(err error) {
	if err != nil {
		panic(err)
	}
}

func requireValue[Value any](value Value, err error) Value {
	requireNoError(err)
	return value
}
