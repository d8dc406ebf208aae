package server_test

import (
	"awning/internal/api"
	"awning/test/apitest"
)

func init() {
	registerRequestBuilders(map[string]buildRequest{
		"listSearchResults": withSharedTopic(func(api.Topic) apitest.Request { return newRequest("GET", "/search?q=hello", nil) }),
	})
}
