package event

import (
	"sync"
	"time"

	"shiftmark/server/api"
	"shiftmark/server/internal/apperror"
)

const (
	subscriptionBufferSize  = 32
	maxSubscriptionsPerUser = 20
)

// Subscriber determines which events a subscription receives.
type Subscriber struct {
	OrgID    string
	UserID   string
	IsActive bool
	IsAdmin  bool
}

// Subscription is the queue of events for one socket.
type Subscription struct {
	subscriber Subscriber
	events     chan api.Event
	registry   *registry
}

// GetEvents returns the queue. It is closed when the subscription ends.
func (s *Subscription) GetEvents() <-chan api.Event {
	return s.events
}

// Close ends the subscription. It may be called more than once.
func (s *Subscription) Close() {
	s.registry.mutex.Lock()
	defer s.registry.mutex.Unlock()
	s.registry.remove(s)
}

// subscriptionIndex groups subscriptions by user or organisation id.
type subscriptionIndex map[string]map[*Subscription]bool

func (i subscriptionIndex) add(key string, subscription *Subscription) {
	if i[key] == nil {
		i[key] = map[*Subscription]bool{}
	}
	i[key][subscription] = true
}

func (i subscriptionIndex) remove(key string, subscription *Subscription) {
	delete(i[key], subscription)
	if len(i[key]) == 0 {
		delete(i, key)
	}
}

// registry holds the subscriptions of this instance.
type registry struct {
	mutex          sync.Mutex
	isOpen         bool
	byUser         subscriptionIndex
	byOrganisation subscriptionIndex
}

func newRegistry() *registry {
	return &registry{byUser: subscriptionIndex{}, byOrganisation: subscriptionIndex{}}
}

// Subscribe starts a subscription. It fails while the instance cannot receive notifications.
func (r *registry) Subscribe(subscriber Subscriber) (*Subscription, error) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if !r.isOpen {
		return nil, apperror.NewUnavailable("live events are unavailable")
	}
	if len(r.byUser[subscriber.UserID]) >= maxSubscriptionsPerUser {
		return nil, apperror.New(api.ErrorCodeTooManyAttempts, "a user can have at most %d open sockets", maxSubscriptionsPerUser).
			WithRetryAfter(time.Minute)
	}
	subscription := &Subscription{subscriber: subscriber, events: make(chan api.Event, subscriptionBufferSize), registry: r}
	r.byUser.add(subscriber.UserID, subscription)
	r.byOrganisation.add(subscriber.OrgID, subscription)
	return subscription, nil
}

// CountSubscriptions returns the number of open subscriptions.
func (r *registry) CountSubscriptions() int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	count := 0
	for _, subscriptions := range r.byOrganisation {
		count += len(subscriptions)
	}
	return count
}

func (r *registry) open() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isOpen = true
}

// close ends every subscription and refuses new ones until open is called.
func (r *registry) close() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isOpen = false
	for _, subscriptions := range r.byOrganisation {
		for subscription := range subscriptions {
			r.remove(subscription)
		}
	}
}

func (r *registry) dispatch(message notification) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	for subscription := range r.byUser[message.UserID] {
		if message.IsDisconnect {
			r.remove(subscription)
		} else {
			r.deliver(subscription, message.Type)
		}
	}
	for subscription := range r.byOrganisation[message.OrgID] {
		if subscription.subscriber.IsActive && (subscription.subscriber.IsAdmin || !message.IsAdminOnly) {
			r.deliver(subscription, message.Type)
		}
	}
}

// deliver drops a subscriber whose queue is full, so that one slow phone delays no other. The caller holds the mutex.
func (r *registry) deliver(subscription *Subscription, eventType api.EventType) {
	select {
	case subscription.events <- api.Event{Type: eventType}:
	default:
		r.remove(subscription)
	}
}

// remove requires that the caller holds the mutex.
func (r *registry) remove(subscription *Subscription) {
	if !r.byUser[subscription.subscriber.UserID][subscription] {
		return
	}
	r.byUser.remove(subscription.subscriber.UserID, subscription)
	r.byOrganisation.remove(subscription.subscriber.OrgID, subscription)
	close(subscription.events)
}
