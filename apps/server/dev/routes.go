package main

import (
	"encoding/json"
	"net/http"
	"net/netip"

	"github.com/google/uuid"

	"awning/dev/seed"
	"awning/internal/api"
	"awning/internal/audience"
	"awning/internal/event"
	"awning/internal/server"
	"awning/test/fake"
)

// addDevRoutes serves the /dev routes, which the login picker and the end-to-end tests use, beside the API.
func addDevRoutes(instance *server.Server, mailer *fake.InMemoryMailer, previewDirectory string) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/", instance.Handler)
	mux.Handle("GET /dev/logins", serveLoopbackOnly(func(*http.Request) (any, error) { return seed.ListLogins(), nil }))
	mux.Handle("GET /dev/code", serveLoopbackOnly(func(request *http.Request) (any, error) {
		return map[string]string{"code": mailer.GetLastCode(request.FormValue("email"))}, nil
	}))
	mux.Handle("POST /dev/sessions", serveLoopbackOnly(func(request *http.Request) (any, error) {
		token, err := instance.Services.Auth.CreateSession(instance.Platform.DB, request.FormValue("email"))
		return api.SessionToken{Token: token}, err
	}))
	mux.Handle("POST /dev/orgs/{id}/trial", serveLoopbackOnly(func(request *http.Request) (any, error) {
		return struct{}{}, setTrialEnd(instance, request)
	}))
	if previewDirectory != "" {
		for _, pattern := range []string{"GET /{$}", "GET /_expo/", "GET /assets/"} {
			mux.Handle(pattern, http.FileServer(http.Dir(previewDirectory)))
		}
	}
	return mux
}

// setTrialEnd moves the end of an organization's trial to the endsAt query parameter.
func setTrialEnd(instance *server.Server, request *http.Request) error {
	orgID, err := uuid.Parse(request.PathValue("id"))
	if err != nil {
		return err
	}
	return instance.Platform.Events.Transact(request.Context(), orgID, func(tx *event.Tx) error {
		tx.Emit("org.updated", orgID, audience.ForOrg(orgID))
		return tx.Exec("UPDATE orgs SET status = 'trial', trial_ends_at = ?, version = version + 1 WHERE id = ?", request.FormValue("endsAt"), orgID).Error
	})
}

func serveLoopbackOnly(handle func(*http.Request) (any, error)) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if address, err := netip.ParseAddrPort(request.RemoteAddr); err != nil || !address.Addr().IsLoopback() {
			http.NotFound(writer, request)
			return
		}
		body, err := handle(request)
		if err != nil {
			http.Error(writer, err.Error(), http.StatusInternalServerError)
			return
		}
		writer.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(writer).Encode(body) // A write fails only when the client has gone.
	})
}

// allowOrigin adds the CORS headers that the browser preview needs and a phone does not.
func allowOrigin(origin string, next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		header := writer.Header()
		header.Set("Access-Control-Allow-Origin", origin)
		header.Set("Access-Control-Expose-Headers", "*")
		if request.Method != http.MethodOptions {
			next.ServeHTTP(writer, request)
			return
		}
		header.Set("Access-Control-Allow-Methods", "*")
		header.Set("Access-Control-Allow-Headers", "Authorization, *")
		header.Set("Access-Control-Max-Age", "3600")
	})
}
