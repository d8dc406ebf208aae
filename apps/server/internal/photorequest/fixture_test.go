package photorequest_test

import (
	"testing"

	"github.com/google/uuid"

	"awning/internal/api"
	"awning/test/apitest"
)

func TestMain(m *testing.M) { apitest.Main(m) }

// fixture is an organization whose team East holds Member and colleague at Downtown, and neighbor at Riverside.
// The admin is outside the team.
type fixture struct {
	*apitest.Org
	colleague, neighbor *apitest.Client
	downtown, riverside api.Location
	east                api.Team
	request             api.PhotoRequest
}

func setUpLocations(t *testing.T) fixture {
	org := apitest.NewServer(t).CreateOrg()
	f := fixture{
		Org: org, colleague: org.AddMember(api.RoleMember, "Zoë Colleague"), neighbor: org.AddMember(api.RoleMember, "Nia Neighbor"),
		downtown: org.CreateLocation("Downtown"), riverside: org.CreateLocation("Riverside"),
	}
	org.AssignLocation(f.downtown, org.Member, f.colleague)
	org.AssignLocation(f.riverside, f.neighbor)
	f.east = org.CreateTeam("East", org.Member, f.colleague, f.neighbor)
	return f
}

// setUpRequest also sends a request with a reference photo from the manager to East.
func setUpRequest(t *testing.T) fixture {
	f := setUpLocations(t)
	input := apitest.NewPhotoRequestInput("Winter window", f.east)
	input.AttachmentIDs = []uuid.UUID{f.Manager.UploadPhoto().ID}
	f.request = f.Manager.SendPhotoRequest(input)
	return f
}

func (f fixture) getPath(suffix string) string {
	return apitest.GetPhotoRequestPath(f.request.ID) + suffix
}

func (f fixture) sendPhoto(client *apitest.Client) api.PhotoRequestResponse {
	return client.AnswerPhotoRequest(f.request.ID, client.NewPhotoAnswerInput(1))
}

func (f fixture) declineRequest(client *apitest.Client) api.PhotoRequestResponse {
	return client.AnswerPhotoRequest(f.request.ID, api.PhotoAnswerInput{ClientID: uuid.New(), Attempt: 1, Note: "The delivery is late"})
}

func postApproval(client *apitest.Client, response api.PhotoRequestResponse) apitest.Response {
	return client.Post(apitest.GetPhotoResponsePath(response.ID)+"/reviews", api.PhotoReviewInput{IsApproved: true, ResponseVersion: response.Version})
}

func (f fixture) postRetake(response api.PhotoRequestResponse, note string) apitest.Response {
	return f.Manager.Post(apitest.GetPhotoResponsePath(response.ID)+"/reviews", api.PhotoReviewInput{Note: note, ResponseVersion: response.Version})
}

// fetchStatuses returns the board's statuses by location ID.
func (f fixture) fetchStatuses() map[uuid.UUID]string {
	statuses := map[uuid.UUID]string{}
	for _, response := range apitest.Decode[api.PhotoBoard](f.Manager.Get(f.getPath("/board"))).Items {
		statuses[response.LocationID] = string(response.Status)
	}
	return statuses
}

func getPhotoPath(response api.PhotoRequestResponse) string {
	return apitest.GetAttachmentPath(response.Entries[0].Attachments[0].ID)
}

func listOpenRequests(client *apitest.Client) []api.PhotoRequest {
	return apitest.Decode[api.PhotoRequestPage](client.Get("/photo-requests?isOpen=true")).Items
}

// listAnswerPhotos returns the photo request items of a gallery list.
func listAnswerPhotos(client *apitest.Client, path string) (items []api.GalleryItem) {
	for _, item := range apitest.Decode[api.GalleryPage](client.Get(path)).Items {
		if item.Source == api.GallerySourcePhotoRequest {
			items = append(items, item)
		}
	}
	return items
}
