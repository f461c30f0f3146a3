package event

import (
	"testing"

	"github.com/stretchr/testify/require"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
)

func subscribeUser(t *testing.T, subscriptions *registry, userID string) *Subscription {
	subscription, err := subscriptions.Subscribe(Subscriber{OrgID: "organisation", UserID: userID, IsActive: true})
	require.NoError(t, err)
	return subscription
}

func newOpenRegistry() *registry {
	subscriptions := newRegistry()
	subscriptions.open()
	return subscriptions
}

func TestSlowSubscriberIsDroppedAndDelaysNoOther(t *testing.T) {
	subscriptions := newOpenRegistry()
	slow, fast := subscribeUser(t, subscriptions, "slow"), subscribeUser(t, subscriptions, "fast")

	for range subscriptionBufferSize + 2 {
		subscriptions.dispatch(notification{OrgID: "organisation", Type: api.EventTypeSitesChanged})
		require.Equal(t, api.EventTypeSitesChanged, (<-fast.GetEvents()).Type)
	}

	require.Equal(t, 1, subscriptions.CountSubscriptions())
	require.Len(t, slow.GetEvents(), subscriptionBufferSize)
}

func TestDisconnectEndsOnlyThatUsersSubscriptions(t *testing.T) {
	subscriptions := newOpenRegistry()
	disconnected := subscribeUser(t, subscriptions, "first")
	subscribeUser(t, subscriptions, "second")

	subscriptions.dispatch(notification{UserID: "first", IsDisconnect: true})

	_, isOpen := <-disconnected.GetEvents()
	require.False(t, isOpen)
	require.Equal(t, 1, subscriptions.CountSubscriptions())
}

func TestSubscriptionsPerUserAreLimited(t *testing.T) {
	subscriptions := newOpenRegistry()
	for range maxSubscriptionsPerUser {
		subscribeUser(t, subscriptions, "user")
	}

	_, err := subscriptions.Subscribe(Subscriber{OrgID: "organisation", UserID: "user"})

	require.True(t, apperror.HasCode(err, api.ErrorCodeTooManyAttempts), err)
}

func TestClosedRegistryRefusesSubscriptions(t *testing.T) {
	subscriptions := newOpenRegistry()
	subscriptions.close()

	_, err := subscriptions.Subscribe(Subscriber{OrgID: "organisation", UserID: "user"})

	require.True(t, apperror.HasCode(err, api.ErrorCodeUnavailable), err)
}
