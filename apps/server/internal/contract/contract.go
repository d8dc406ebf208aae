// Package contract loads openapi.yaml and validates input against it.
package contract

import (
	"errors"
	"fmt"
	"net/http"
	"slices"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"

	"awning"
)

// Level is the value of an operation's x-access extension: LevelPublic, LevelUser or a role.
type Level string

const (
	// LevelPublic needs no token.
	LevelPublic Level = "public"
	// LevelUser needs a token and no membership.
	LevelUser Level = "user"
)

// Operation is one route of the contract with its access policy.
type Operation struct {
	ID    string
	Route *routers.Route
	Level Level
	// IsAllowedWhenExpired is true for reads and for writes that declare x-allowed-when-expired.
	IsAllowedWhenExpired bool
	// IsRepeatableWhenExpired is true for a write without a clientId whose service checks the trial, after it has
	// ruled out a repeat.
	IsRepeatableWhenExpired bool
	// IsIdempotent is true when the body requires a clientId.
	IsIdempotent bool
	// HasJSONBody is false for operations without a body and for streamed bytes.
	HasJSONBody bool
	// HasQueryToken is true when the token is a query parameter instead of a header.
	HasQueryToken bool
}

// Contract is the parsed openapi.yaml.
type Contract struct {
	Operations []Operation
	document   *openapi3.T
}

// Load parses the embedded openapi.yaml once.
var Load = sync.OnceValues(func() (*Contract, error) {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	document, err := openapi3.NewLoader().LoadFromData(awning.OpenAPI)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	contract := &Contract{document: document}
	for path, pathItem := range document.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operation, err := parseOperation(&routers.Route{Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: definition})
			if err != nil {
				return nil, fmt.Errorf("operation %s: %w", definition.OperationID, err)
			}
			contract.Operations = append(contract.Operations, operation)
		}
	}
	return contract, nil
})

func parseOperation(route *routers.Route) (Operation, error) {
	definition := route.Operation
	level, _ := definition.Extensions["x-access"].(string)
	if !slices.Contains([]string{"public", "user", "member", "manager", "admin"}, level) {
		return Operation{}, errors.New("x-access must be public, user, member, manager or admin")
	}
	isRead := route.Method == http.MethodGet || route.Method == http.MethodHead
	operation := Operation{
		ID:                      definition.OperationID,
		Route:                   route,
		Level:                   Level(level),
		IsAllowedWhenExpired:    isRead || definition.Extensions["x-allowed-when-expired"] == true,
		IsRepeatableWhenExpired: definition.Extensions["x-repeatable-when-expired"] == true,
		HasQueryToken: definition.Security != nil && slices.ContainsFunc(*definition.Security, func(requirement openapi3.SecurityRequirement) bool {
			return requirement["queryToken"] != nil
		}),
	}
	if definition.RequestBody != nil {
		if mediaType := definition.RequestBody.Value.Content["application/json"]; mediaType != nil {
			operation.HasJSONBody = true
			operation.IsIdempotent = slices.Contains(mediaType.Schema.Value.Required, "clientId")
		}
	}
	return operation, nil
}
