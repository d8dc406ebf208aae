package server_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/internal/contract"
	"awning/test/apitest"
)

var malformedBodies = []string{"", "{", "null", "[]", "{}", "\"\xff\"", strings.Repeat("[", 20_000)}

type badRequest struct {
	description string
	apitest.Request
}

// listBadRequests returns copies of valid that each differ from it in one value. The order depends only on operation.
func listBadRequests(t *testing.T, operation contract.Operation, valid apitest.Request) (requests []badRequest) {
	path, encodedQuery, _ := strings.Cut(valid.Path, "?")
	for _, parameter := range slices.Concat(operation.Route.PathItem.Parameters, operation.Route.Operation.Parameters) {
		name := parameter.Value.Name
		for _, value := range listBadParameterValues(parameter.Value) {
			request := valid
			switch parameter.Value.In {
			case openapi3.ParameterInQuery:
				query, err := url.ParseQuery(encodedQuery)
				require.NoError(t, err)
				query.Set(name, value)
				request.Path = path + "?" + query.Encode()
			case openapi3.ParameterInPath:
				segments := strings.Split(path, "/")
				segments[slices.Index(strings.Split(operation.Route.Path, "/"), "{"+name+"}")] = url.PathEscape(value)
				request.Path = strings.Join(segments, "/") + "?" + encodedQuery
			case openapi3.ParameterInHeader:
				request.Header = valid.Header.Clone()
				request.Header.Set(name, value)
			}
			requests = append(requests, badRequest{fmt.Sprintf("%s=%.40q", name, value), request})
		}
	}
	if operation.Route.Operation.RequestBody == nil {
		return requests
	}
	for _, body := range malformedBodies {
		request := valid
		request.Body = []byte(body)
		requests = append(requests, badRequest{fmt.Sprintf("body %.20q", body), request})
	}
	if operation.HasJSONBody {
		for _, body := range listBadBodies(t, operation.Route.Operation.RequestBody.Value.Content["application/json"].Schema.Value, valid.Body) {
			request := valid
			request.Body = body.value
			requests = append(requests, badRequest{body.description, request})
		}
	}
	return requests
}

// listBadBodies gives each body its own clientId, because a repeat would skip the rules under test.
func listBadBodies(t *testing.T, schema *openapi3.Schema, validBody any) []variant {
	encoded, err := json.Marshal(validBody)
	require.NoError(t, err)
	var valid map[string]any
	require.NoError(t, json.Unmarshal(encoded, &valid))
	require.Empty(t, listOmittedObjects(schema, valid, "body"), "add these objects to the valid request")
	bodies := listVariants(schema, valid)
	for index, body := range bodies {
		if object, ok := body.value.(map[string]any); ok && valid["clientId"] != nil && object["clientId"] == valid["clientId"] {
			object = maps.Clone(object)
			object["clientId"] = uuid.NewString()
			bodies[index].value = object
		}
	}
	return bodies
}

func TestBadInputToAnyOperationIsNeverAServerError(t *testing.T) {
	forEachOperation(t, isAnyOperation, func(t *testing.T, operation contract.Operation, f operationFixture) {
		requests := listBadRequests(t, operation, f.request)
		hasWritten := false
		for index := range requests {
			response := f.caller.Send(requests[index].Request)
			if hasWritten && response.Status == http.StatusConflict {
				// An earlier variant was accepted and used up the record, which would hide the faults of this one.
				f = createOperationFixture(f.org.Server, operation)
				requests, hasWritten = listBadRequests(t, operation, f.request), false
				response = f.caller.Send(requests[index].Request)
			}
			hasWritten = hasWritten || (response.Status < http.StatusMultipleChoices && f.request.Method != http.MethodGet)

			assert.Less(t, response.Status, http.StatusInternalServerError, requests[index].description)
		}
	})
}

func TestBadInputToAPublicOperationIsNeverAServerError(t *testing.T) {
	server := apitest.NewServer(t)
	for _, operation := range server.Platform.Contract.Operations {
		if operation.Level != contract.LevelPublic {
			continue
		}
		valid := newRequest(operation.Route.Method, operation.Route.Path, apitest.Object{"email": "shop@example.com", "code": "123456"})
		for _, request := range listBadRequests(t, operation, valid) {
			assert.Less(t, server.NewClient().Send(request.Request).Status, http.StatusInternalServerError, "%s %s", operation.ID, request.description)
		}
	}
}

func TestBadFrameIsNeverAServerError(t *testing.T) {
	org := apitest.NewServer(t).CreateOrg()
	mentions := []api.Mention{{MemberID: org.Admin.MemberID, Text: "@Admin"}}
	valid := apitest.Object{"clientId": uuid.New(), "topicId": org.CreateSharedTopic().ID, "kind": "text", "body": "@Admin", "mentions": mentions}
	schema := org.Server.Platform.Contract.Operations[0].Route.Spec.Components.Schemas["MessageSendFrame"].Value
	socket := org.Member.OpenSocket()

	for _, body := range malformedBodies {
		for _, frame := range []string{body, `{"type":"message.send","data":` + body + `}`} {
			require.NoError(t, socket.Connection.WriteMessage(websocket.TextMessage, []byte(frame)))
		}
	}
	for _, data := range listBadBodies(t, schema, valid) {
		socket.SendFrame("message.send", data.value)
	}
	socket.SendFrame("ping", nil)

	for _, frame := range socket.ReadUntil("pong") {
		if frame.Type == "error" {
			var frameError api.FrameError
			require.NoError(t, json.Unmarshal(frame.Data, &frameError))
			assert.Less(t, frameError.Status, http.StatusInternalServerError, "frame: %s", frame.Data)
		}
	}
}

func TestJSONBodyAboveOneMiBIsRefusedWithTheLimit(t *testing.T) {
	response := apitest.NewServer(t).NewClient().Post("/auth/code", apitest.Object{"email": strings.Repeat("a", 1<<20)})

	require.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, "body_too_large").Message, "1048576")
}
