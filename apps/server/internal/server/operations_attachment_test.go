package server_test

import (
	"awning/test/apitest"
	"awning/test/mediafile"
)

func init() {
	registerRequestBuilders(map[string]buildRequest{
		"startUpload": useFixedRequest("POST", "/attachments", apitest.Object{"fileName": "a.txt", "mime": "text/plain", "bytes": 1}),
		"getUploadOffset": func(_ *apitest.Org, caller *apitest.Client) apitest.Request {
			return newRequest("HEAD", caller.StartUpload("a.txt", 1).Target, nil)
		},
		"uploadChunk": func(_ *apitest.Org, caller *apitest.Client) apitest.Request {
			return apitest.NewChunkRequest(caller.StartUpload("a.txt", 1), []byte("a"), 0, 1)
		},
		"uploadPoster": func(_ *apitest.Org, caller *apitest.Client) apitest.Request {
			return apitest.NewPosterRequest(caller.StartUpload("a.mp4", 1), mediafile.Read("photo.jpg"))
		},
		"completeUpload": func(_ *apitest.Org, caller *apitest.Client) apitest.Request {
			upload := caller.StartUpload("a.txt", 1)
			caller.Send(apitest.NewChunkRequest(upload, []byte("a"), 0, 1))
			return newRequest("POST", "/attachments/"+upload.ID.String()+"/complete", nil)
		},
		"downloadAttachment": func(_ *apitest.Org, caller *apitest.Client) apitest.Request {
			return newRequest("GET", "/attachments/"+caller.UploadPhoto().ID.String(), nil)
		},
		"downloadThumbnail": func(_ *apitest.Org, caller *apitest.Client) apitest.Request {
			return newRequest("GET", "/attachments/"+caller.UploadPhoto().ID.String()+"/thumbnail", nil)
		},
	})
}
