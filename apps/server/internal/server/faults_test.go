package server_test

import (
	"context"
	"errors"
	"io"
	"net"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/blob"
	"awning/internal/mail"
	"awning/internal/push"
	"awning/internal/server"
	"awning/test/apitest"
)

// concurrentCallCount exceeds the connection pool, so a call that held a connection while it waits would block the rest.
const concurrentCallCount = 12

var errStoreOffline = errors.New("store offline")

// faultyStore calls beforeAccess ahead of each read and write, and fails with its error.
type faultyStore struct {
	blob.Store
	beforeAccess func() error
}

func (s faultyStore) Put(ctx context.Context, key string, content io.ReadSeeker, size int64) error {
	if err := s.beforeAccess(); err != nil {
		return err
	}
	return s.Store.Put(ctx, key, content, size)
}

func (s faultyStore) Open(ctx context.Context, key string) (io.ReadSeekCloser, error) {
	if err := s.beforeAccess(); err != nil {
		return nil, err
	}
	return s.Store.Open(ctx, key)
}

func createOrgWithFaultyStore(t *testing.T, beforeAccess func() error) *apitest.Org {
	return apitest.NewServer(t, func(dependencies *server.Dependencies) {
		dependencies.Blobs = faultyStore{Store: dependencies.Blobs, beforeAccess: beforeAccess}
	}).CreateOrg()
}

func TestFailingBlobStoreIsNamedAndTheSameRequestsSucceedAfterwards(t *testing.T) {
	var isOffline atomic.Bool
	org := createOrgWithFaultyStore(t, func() error {
		if isOffline.Load() {
			return errStoreOffline
		}
		return nil
	})
	for _, operationID := range []string{"uploadChunk", "completeUpload", "downloadAttachment", "downloadThumbnail"} {
		request := requestBuilders[operationID](org, org.Member)

		isOffline.Store(true)
		org.Member.Send(request).RequireError(http.StatusServiceUnavailable, "storage_unavailable")
		isOffline.Store(false)

		requireSuccess(t, org.Member.Send(request))
	}
}

func TestHangingBlobStoreDoesNotBlockMessages(t *testing.T) {
	arrivals, release := make(chan struct{}), make(chan struct{})
	org := createOrgWithFaultyStore(t, func() error {
		arrivals <- struct{}{}
		<-release
		return errStoreOffline
	})
	topic := org.CreateSharedTopic()
	var uploads sync.WaitGroup
	defer uploads.Wait()
	defer close(release)
	for range concurrentCallCount {
		uploads.Go(func() { org.Member.Send(requestBuilders["uploadChunk"](org, org.Member)) })
		<-arrivals
	}

	org.Member.SendText(topic.ID, "Hello")
}

func TestHangingSMTPServerFailsOnlyCodeRequests(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer func() { _ = listener.Close() }()
	mailer, err := mail.NewSMTPMailer("smtp://"+listener.Addr().String(), "no-reply@awning.example")
	require.NoError(t, err)
	org := apitest.NewServer(t, func(dependencies *server.Dependencies) { dependencies.Mailer = mailer }).CreateOrg()
	responses := make(chan apitest.Response, concurrentCallCount)
	var connections []net.Conn
	for range concurrentCallCount {
		go func() {
			responses <- org.Server.NewClient().Post("/auth/code", apitest.Object{"email": uuid.NewString() + "@example.com"})
		}()
		connection, err := listener.Accept()
		require.NoError(t, err)
		connections = append(connections, connection)
	}

	org.Member.SendText(org.CreateSharedTopic().ID, "Hello")

	for _, connection := range connections {
		require.NoError(t, connection.Close())
		(<-responses).RequireError(http.StatusServiceUnavailable, "mail_unavailable")
	}
}

func TestUnreachableSMTPServerIsNamedInTheRefusal(t *testing.T) {
	listener := listenOnLoopback(t)
	require.NoError(t, listener.Close())
	mailer, err := mail.NewSMTPMailer("smtp://"+listener.Addr().String(), "no-reply@awning.example")
	require.NoError(t, err)
	instance := apitest.NewServer(t, func(dependencies *server.Dependencies) { dependencies.Mailer = mailer })

	response := instance.NewClient().Post("/auth/code", apitest.Object{"email": "shop@example.com"})

	response.RequireError(http.StatusServiceUnavailable, "mail_unavailable")
}

func TestHangingPushGatewayIsLoggedAsATimeout(t *testing.T) {
	t.Parallel()
	// The kernel accepts the connection, and nothing reads the request.
	listener := listenOnLoopback(t)
	defer func() { _ = listener.Close() }()
	org, readLog := createOrgWithLog(t, func(dependencies *server.Dependencies) {
		dependencies.PushSender = push.GatewaySender{DB: dependencies.DB, URL: "http://" + listener.Addr().String()}
	})
	org.Member.RegisterPushToken("phone", api.PushPlatformAndroid)
	org.Manager.SendText(org.CreateSharedTopic().ID, "Hello")

	org.Server.RunJob(push.DeliveryJobName)

	require.Contains(t, readLog(), context.DeadlineExceeded.Error())
}

func TestHealthCheckFailsWithoutTheDatabase(t *testing.T) {
	instance := apitest.NewServer(t)
	pool, err := instance.Platform.DB.DB()
	require.NoError(t, err)
	instance.NewClient().Get("/healthz").RequireStatus(http.StatusOK)

	require.NoError(t, pool.Close())

	instance.NewClient().Get("/healthz").RequireError(http.StatusServiceUnavailable, "database_unavailable")
}
