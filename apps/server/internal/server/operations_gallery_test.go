package server_test

import "awning/test/apitest"

// withPhoto returns a builder for a request that follows a photo with a location.
func withPhoto(method, path string, body any) buildRequest {
	return func(org *apitest.Org, _ *apitest.Client) apitest.Request {
		org.Admin.SendPhoto(org.CreateSharedTopic().ID, new(org.CreateLocation("Downtown").ID))
		return newRequest(method, path, body)
	}
}

func init() {
	registerRequestBuilders(map[string]buildRequest{
		"listGalleryItems": withPhoto("GET", "/gallery", nil),
		"listLatestImages": withPhoto("GET", "/gallery/latest", nil),
		"markGallerySeen":  withPhoto("PUT", "/gallery/seen-marker", apitest.Object{"seenAt": "2027-01-10T09:00:00Z"}),
	})
}
