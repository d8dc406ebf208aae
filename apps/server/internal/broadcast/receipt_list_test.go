package broadcast_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"awning/test/apitest"
)

func TestPendingListOmitsThoseWhoAcknowledged(t *testing.T) {
	f, directive := setUpDirective(t)

	f.Member.AcknowledgeBroadcast(directive.ID)

	require.Equal(t, []uuid.UUID{f.colleague.MemberID}, getMemberIDs(f.listReceipts(directive, "status=pending")))
}

func TestPendingListIsPagedByName(t *testing.T) {
	f, directive := setUpDirective(t)

	first := f.listReceipts(directive, "status=pending&limit=1")
	second := f.listReceipts(directive, "status=pending&limit=1&cursor="+*first.NextCursor)

	require.Equal(t, []uuid.UUID{f.Member.MemberID, f.colleague.MemberID}, append(getMemberIDs(first), getMemberIDs(second)...))
	require.Nil(t, second.NextCursor)
}

func TestCompletedListIsPagedLatestFirst(t *testing.T) {
	f, directive := setUpDirective(t)
	f.Member.AcknowledgeBroadcast(directive.ID)
	f.Server.Clock.Advance(time.Minute)
	f.colleague.AcknowledgeBroadcast(directive.ID)

	first := f.listReceipts(directive, "status=completed&limit=1")
	second := f.listReceipts(directive, "status=completed&limit=1&cursor="+*first.NextCursor)

	require.Equal(t, []uuid.UUID{f.colleague.MemberID, f.Member.MemberID}, append(getMemberIDs(first), getMemberIDs(second)...))
}

func TestReceiptSearchIgnoresCaseAndAccents(t *testing.T) {
	f, directive := setUpDirective(t)

	require.Equal(t, []uuid.UUID{f.colleague.MemberID}, getMemberIDs(f.listReceipts(directive, "status=pending&q=ZOE")))
}

func TestReceiptSearchMatchesTheLocation(t *testing.T) {
	f, directive := setUpDirective(t)
	f.Admin.Patch("/members/"+f.Member.MemberID.String(), apitest.Object{"locationId": f.CreateLocation("Riverside").ID}).RequireStatus(http.StatusOK)

	require.Equal(t, []uuid.UUID{f.Member.MemberID}, getMemberIDs(f.listReceipts(directive, "status=pending&q=river")))
}

func TestReceiptSearchTreatsAWildcardLiterally(t *testing.T) {
	f, directive := setUpDirective(t)

	require.Empty(t, f.listReceipts(directive, "status=pending&q=%25").Items)
}
