package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/contract"
)

// Client sends requests as one caller. Every response is validated against openapi.yaml.
type Client struct {
	Token    string
	Email    string
	MemberID uuid.UUID
	server   *Server
}

// Request is an HTTP request. Body is sent unchanged when it is a []byte, and as JSON otherwise.
type Request struct {
	Method string
	Path   string
	Body   any
	Header http.Header
}

// Response is an HTTP response with its whole body.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      *testing.T
}

// Object is a JSON object.
type Object = map[string]any

// NewClient returns a client without a token.
func (s *Server) NewClient() *Client { return &Client{server: s} }

// ConnectTo returns the same caller on another instance.
func (c Client) ConnectTo(instance *Server) *Client {
	c.server = instance
	return &c
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	return c.Send(Request{Method: http.MethodGet, Path: path})
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response {
	return c.Send(Request{Method: http.MethodPost, Path: path, Body: body})
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response {
	return c.Send(Request{Method: http.MethodPut, Path: path, Body: body})
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response {
	return c.Send(Request{Method: http.MethodPatch, Path: path, Body: body})
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response {
	return c.Send(Request{Method: http.MethodDelete, Path: path})
}

// Send sends any request.
func (c *Client) Send(request Request) Response {
	t := c.server.t
	t.Helper()
	content, isRaw := request.Body.([]byte)
	if !isRaw && request.Body != nil {
		var err error
		content, err = json.Marshal(request.Body)
		require.NoError(t, err)
	}
	httpRequest, err := http.NewRequestWithContext(t.Context(), request.Method, c.server.http.URL+request.Path, bytes.NewReader(content))
	require.NoError(t, err)
	httpRequest.Header.Set("Content-Type", "application/json")
	httpRequest.Header.Set("Authorization", "Bearer "+c.Token)
	maps.Copy(httpRequest.Header, request.Header)

	httpResponse, err := c.server.http.Client().Do(httpRequest)
	require.NoError(t, err)
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	require.NoError(t, httpResponse.Body.Close())
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body, t: t}
	response.validateAgainstContract(httpRequest)
	return response
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
	return r
}

// RequireError fails the test unless the response is this error, and returns it.
func (r Response) RequireError(expectedStatus int, expectedCode string) api.ErrorBody {
	r.t.Helper()
	var body api.ErrorBody
	require.NoError(r.t, json.Unmarshal(r.RequireStatus(expectedStatus).Body, &body))
	require.Equal(r.t, expectedCode, body.Code, body.Message)
	return body
}

// Decode returns the JSON body of a successful response, and fails the test on any other.
func Decode[Body any](r Response) Body {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "body: %s", r.Body)
	var body Body
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	return body
}

// SendConcurrently runs send for each index below count at the same time, and returns the responses by index.
func SendConcurrently(count int, send func(index int) Response) []Response {
	responses := make([]Response, count)
	var group sync.WaitGroup
	for index := range count {
		group.Go(func() { responses[index] = send(index) })
	}
	group.Wait()
	return responses
}

// CountStatuses returns how many of responses have each status.
func CountStatuses(responses []Response) map[int]int {
	counts := map[int]int{}
	for _, response := range responses {
		counts[response.Status]++
	}
	return counts
}

var loadRouter = sync.OnceValues(func() (routers.Router, error) {
	apiContract, err := contract.Load()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(apiContract.Operations[0].Route.Spec)
})

func (r Response) validateAgainstContract(request *http.Request) {
	r.t.Helper()
	router, err := loadRouter()
	require.NoError(r.t, err)
	route, pathParams, err := router.FindRoute(request)
	require.NoError(r.t, err, "%s %s is not in openapi.yaml", request.Method, request.URL.Path)
	isJSON := strings.HasPrefix(r.Header.Get("Content-Type"), "application/json") && r.Header.Get("Content-Disposition") == ""
	require.NoError(r.t, openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParams, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: !isJSON},
	}), "body: %s", r.Body)
}
