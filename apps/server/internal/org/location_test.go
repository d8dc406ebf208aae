package org_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"awning/internal/api"
	"awning/test/apitest"
)

func getLocationPath(location api.Location) string { return "/locations/" + location.ID.String() }

func TestLocationCannotTakeTheNameOfAnother(t *testing.T) {
	org := createTestOrg(t)
	org.CreateLocation("Downtown")

	response := org.Admin.Patch(getLocationPath(org.CreateLocation("Airport")), api.LocationChanges{Name: new("downtown")})

	response.RequireError(http.StatusConflict, "duplicate_name")
}

func TestChannelChangeKeepsTheName(t *testing.T) {
	org := createTestOrg(t)
	location := org.CreateLocation("Harbour")

	changed := apitest.Decode[api.Location](org.Admin.Patch(getLocationPath(location), api.LocationChanges{Channel: new(api.ChannelPopup)}))

	require.Equal(t, api.Location{ID: location.ID, Name: "Harbour", Channel: api.ChannelPopup, Version: 2}, changed)
}

func TestLocationDeletionLeavesItsMembersWithoutOne(t *testing.T) {
	org := createTestOrg(t)
	location := org.CreateLocation("Downtown")
	org.Admin.Patch(getMemberPath(org.Member), apitest.Object{"locationId": location.ID}).RequireStatus(http.StatusOK)

	org.Admin.Delete(getLocationPath(location))

	require.Nil(t, org.Member.GetMe().Member.LocationID)
}

func TestDeletedLocationCannotBeAssigned(t *testing.T) {
	org := createTestOrg(t)
	location := org.CreateLocation("Downtown")
	org.Admin.Delete(getLocationPath(location))

	org.Admin.Patch(getMemberPath(org.Member), apitest.Object{"locationId": location.ID}).RequireError(http.StatusBadRequest, "invalid_input")
}

func TestPhotoQueuedBeforeItsLocationWasDeletedKeepsTheTag(t *testing.T) {
	org := createTestOrg(t)
	location := org.CreateLocation("Downtown")
	org.Admin.Delete(getLocationPath(location))

	photo := org.Member.SendPhoto(org.CreateSharedTopic().ID, &location.ID)

	require.Equal(t, &location.ID, photo.LocationID)
}
