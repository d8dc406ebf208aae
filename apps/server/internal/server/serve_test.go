package server_test

import (
	"context"
	"io"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/server"
	"awning/test/apitest"
)

func listenOnLoopback(t *testing.T) net.Listener {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	return listener
}

// startServing runs Serve until stop is called or t ends, and returns its address.
func startServing(t *testing.T, instance *apitest.Server) (address string, stop context.CancelFunc) {
	ctx, stop := context.WithCancel(t.Context())
	listener, serveErrs := listenOnLoopback(t), make(chan error)
	go func() { serveErrs <- instance.Serve(ctx, listener) }()
	t.Cleanup(func() { require.NoError(t, <-serveErrs) })
	return listener.Addr().String(), stop
}

func isListening(address string) bool {
	connection, err := net.Dial("tcp", address)
	return err == nil && connection.Close() == nil
}

type download struct {
	status       int
	body         string
	isCompressed bool
}

// downloadURL accepts gzip, as Go's client and a phone's both do by default.
func downloadURL(t *testing.T, url, token string) download {
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, url, nil)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+token)
	request.Close = true
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer func() { _ = response.Body.Close() }()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return download{status: response.StatusCode, body: string(body), isCompressed: response.Uncompressed}
}

func TestShutdownStopsListeningAndFinishesTheRequestInProgress(t *testing.T) {
	instance := apitest.NewServer(t)
	addresses := make(chan string, 1)
	var stop context.CancelFunc
	instance.Handler = http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		address := <-addresses
		stop()
		require.Eventually(t, func() bool { return !isListening(address) }, 10*time.Second, time.Millisecond)
		require.NoError(t, request.Context().Err())
		_, _ = io.WriteString(writer, "finished")
	})
	address, stop := startServing(t, instance)
	addresses <- address

	require.Equal(t, "finished", downloadURL(t, "http://"+address, "").body)
}

func TestServeRunsTheScheduledJobs(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	org.Member.RegisterPushToken("phone", api.PushPlatformAndroid)
	startServing(t, org.Server)

	org.Manager.SendText(org.CreateSharedTopic().ID, "Hello")

	require.Eventually(t, func() bool { return len(org.Server.PushSender.ListPushes(org.Member.MemberID)) == 1 }, 10*time.Second, 10*time.Millisecond)
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	unusedListener := listenOnLoopback(t)
	metricsAddress := unusedListener.Addr().String()
	org := apitest.NewServer(t, func(dependencies *server.Dependencies) { dependencies.Config.MetricsAddress = metricsAddress }).CreateOrg()
	org.Member.OpenSocket()
	require.NoError(t, unusedListener.Close())
	apiAddress, _ := startServing(t, org.Server)
	require.Eventually(t, func() bool { return isListening(metricsAddress) }, 10*time.Second, time.Millisecond)

	metrics := downloadURL(t, "http://"+metricsAddress+"/metrics", "").body

	require.Contains(t, metrics, "awning_open_sockets 1\n")
	require.Contains(t, metrics, `awning_http_request_duration_seconds_count{operation="createOrg",status="201"} 1`)
	require.Equal(t, http.StatusNotFound, downloadURL(t, "http://"+apiAddress+"/metrics", "").status)
}

func TestLargeJSONResponseIsCompressed(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	topic := org.CreateSharedTopic()
	org.Member.SendText(topic.ID, strings.Repeat("scarf ", 500))

	require.True(t, downloadURL(t, org.Server.GetURL()+apitest.GetMessagesPath(topic.ID), org.Member.Token).isCompressed)
}

func TestFileIsNotCompressed(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	content := `["` + strings.Repeat("scarf ", 500) + `"]`
	file := org.Member.UploadFile("stock.json", []byte(content))

	actual := downloadURL(t, org.Server.GetURL()+apitest.GetAttachmentPath(file.ID), org.Member.Token)

	require.Equal(t, download{status: http.StatusOK, body: content}, actual)
}
