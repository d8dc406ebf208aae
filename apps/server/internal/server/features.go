package server

import (
	"context"
	"slices"

	"gorm.io/gorm"

	"awning/internal/attachment"
	"awning/internal/auth"
	"awning/internal/broadcast"
	"awning/internal/chat"
	"awning/internal/database"
	"awning/internal/event"
	"awning/internal/form"
	"awning/internal/gallery"
	"awning/internal/idempotency"
	"awning/internal/org"
	"awning/internal/photorequest"
	"awning/internal/platform"
	"awning/internal/preference"
	"awning/internal/push"
	"awning/internal/realtime"
	"awning/internal/report"
	"awning/internal/search"
	"awning/internal/task"
)

// Migrate brings db to the schema of this release.
func Migrate(ctx context.Context, db *gorm.DB) error {
	return database.Migrate(ctx, db, slices.Concat(
		event.Models,
		idempotency.Models,
		auth.Models,
		org.Models,
		attachment.Models,
		chat.Models,
		push.Models,
		task.Models,
		broadcast.Models,
		photorequest.Models,
		form.Models,
		gallery.Models,
		preference.Models,
		report.Models,
	))
}

// Services are the features of one server instance.
type Services struct {
	Auth          *auth.Service
	Push          *push.Service
	Orgs          *org.Service
	Attachments   *attachment.Service
	Chat          *chat.Service
	Tasks         *task.Service
	Broadcasts    *broadcast.Service
	PhotoRequests *photorequest.Service
	Forms         *form.Service
	Gallery       *gallery.Service
	Search        *search.Service
	Preferences   *preference.Service
	Reports       *report.Service
}

func setUpServices(platform *platform.Platform, pushSender push.Sender) Services {
	var s Services
	s.Auth = auth.Setup(platform)
	s.Push = push.Setup(platform, pushSender)
	s.Orgs = org.Setup(platform, s.Auth)
	s.Attachments = attachment.Setup(platform)
	s.Chat = chat.Setup(platform, s.Attachments)
	s.Chat.RegisterNotifications(s.Push)
	s.Chat.RegisterMembershipHooks(s.Orgs)
	s.Tasks = task.Setup(platform, s.Attachments, s.Push)
	s.Broadcasts = broadcast.Setup(platform, s.Attachments, s.Push)
	s.PhotoRequests = photorequest.Setup(platform, s.Attachments, s.Broadcasts, s.Push)
	s.Forms = form.Setup(platform, s.Attachments, s.Push)
	s.Gallery = gallery.Setup(platform)
	s.Search = search.Setup(platform)
	s.Preferences = preference.Setup(platform, s.Chat, s.Push)
	s.Reports = report.Setup(platform, s.Chat, s.Attachments, s.Push)
	return s
}

// Embedded fields need distinct names, and every feature calls its type Handler.
type (
	authHandler        = auth.Handler
	orgHandler         = org.Handler
	attachmentHandler  = attachment.Handler
	chatHandler        = chat.Handler
	pushHandler        = push.Handler
	taskHandler        = task.Handler
	broadcastHandler   = broadcast.Handler
	photoHandler       = photorequest.Handler
	formHandler        = form.Handler
	galleryHandler     = gallery.Handler
	searchHandler      = search.Handler
	preferenceHandler  = preference.Handler
	reportHandler      = report.Handler
	idempotencyHandler = idempotency.Handler
)

// handlers implements api.StrictServerInterface.
type handlers struct {
	*event.Log
	*realtime.Hub
	healthHandler
	idempotencyHandler
	authHandler
	orgHandler
	attachmentHandler
	chatHandler
	pushHandler
	taskHandler
	broadcastHandler
	photoHandler
	formHandler
	galleryHandler
	searchHandler
	preferenceHandler
	reportHandler
}

func newHandlers(platform *platform.Platform, services Services) handlers {
	return handlers{
		Log:                platform.Events,
		Hub:                platform.Sockets,
		healthHandler:      healthHandler{db: platform.DB},
		idempotencyHandler: idempotencyHandler{DB: platform.DB},
		authHandler:        authHandler{Service: services.Auth},
		orgHandler:         orgHandler{Service: services.Orgs},
		attachmentHandler:  attachmentHandler{Service: services.Attachments},
		chatHandler:        chatHandler{Service: services.Chat},
		pushHandler:        pushHandler{Service: services.Push},
		taskHandler:        taskHandler{Service: services.Tasks},
		broadcastHandler:   broadcastHandler{Service: services.Broadcasts},
		photoHandler:       photoHandler{Service: services.PhotoRequests},
		formHandler:        formHandler{Service: services.Forms},
		galleryHandler:     galleryHandler{Service: services.Gallery},
		searchHandler:      searchHandler{Service: services.Search},
		preferenceHandler:  preferenceHandler{Service: services.Preferences},
		reportHandler:      reportHandler{Service: services.Reports},
	}
}
