package server_test

import "awning/test/apitest"

func init() {
	registerRequestBuilders(map[string]buildRequest{
		"registerPushToken":   useFixedRequest("PUT", "/push-token", apitest.Object{"token": "device-token", "platform": "ios"}),
		"unregisterPushToken": useFixedRequest("DELETE", "/push-token", nil),
	})
}
