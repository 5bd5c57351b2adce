// Package events tells a user's connected devices when to pull. Notifications travel through
// PostgreSQL, so they reach the devices on every server instance.
package events

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
	"laydown/server/internal/database"
)

const (
	maxSubscriptionsPerUser = 32
	reconnectDelay          = 500 * time.Millisecond
)

// subscription has a buffer of one, so a burst of changes coalesces and a slow device blocks nobody.
type subscription chan struct{}

// Hub distributes database notifications to this instance's subscribers.
type Hub struct {
	connConfig *pgx.ConnConfig
	logger     *slog.Logger
	listening  chan struct{}
	stopped    chan struct{}

	mutex                 sync.Mutex
	subscriptionsByUserID map[string][]subscription
}

// NewHub returns a Hub that listens to pool's database on a connection of its own.
func NewHub(pool *pgxpool.Pool, logger *slog.Logger) *Hub {
	return &Hub{
		connConfig:            pool.Config().ConnConfig,
		logger:                logger,
		listening:             make(chan struct{}),
		stopped:               make(chan struct{}),
		subscriptionsByUserID: map[string][]subscription{},
	}
}

// Run listens, reconnecting as needed, until ctx is done. Open WebSockets then close.
func (h *Hub) Run(ctx context.Context) {
	defer close(h.stopped)
	onListening := sync.OnceFunc(func() { close(h.listening) })
	for {
		err := h.relayNotifications(ctx, onListening)
		select {
		case <-ctx.Done():
			return
		case <-time.After(reconnectDelay):
			h.logger.WarnContext(ctx, "reconnecting the change listener", "error", err)
		}
	}
}

// WaitUntilListening blocks until Run first listens or returns.
func (h *Hub) WaitUntilListening() {
	select {
	case <-h.listening:
	case <-h.stopped:
	}
}

// CountSubscriptions returns the number of open WebSockets.
func (h *Hub) CountSubscriptions() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	count := 0
	for _, subscriptions := range h.subscriptionsByUserID {
		count += len(subscriptions)
	}
	return count
}

func (h *Hub) relayNotifications(ctx context.Context, onListening func()) error {
	conn, err := pgx.ConnectConfig(ctx, h.connConfig)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	if _, err := conn.Exec(ctx, "LISTEN "+database.ChangeChannel); err != nil {
		return fmt.Errorf("listen on %s: %w", database.ChangeChannel, err)
	}
	// PostgreSQL does not replay the notifications sent while the listener was disconnected.
	h.notifySubscribers(database.AllUsersPayload)
	onListening()
	for {
		notification, err := conn.WaitForNotification(ctx)
		if err != nil {
			return fmt.Errorf("wait for a notification: %w", err)
		}
		h.notifySubscribers(notification.Payload)
	}
}

func (h *Hub) notifySubscribers(payload string) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if payload != database.AllUsersPayload {
		signalSubscriptions(h.subscriptionsByUserID[payload])
		return
	}
	for _, subscriptions := range h.subscriptionsByUserID {
		signalSubscriptions(subscriptions)
	}
}

func signalSubscriptions(subscriptions []subscription) {
	for _, changes := range subscriptions {
		select {
		case changes <- struct{}{}:
		default:
		}
	}
}

func (h *Hub) addSubscription(userID uuid.UUID) (subscription, error) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	key := userID.String()
	if len(h.subscriptionsByUserID[key]) >= maxSubscriptionsPerUser {
		return nil, apierror.New(api.ErrorCodeRateLimited, "an account is limited to %d open WebSockets", maxSubscriptionsPerUser)
	}
	changes := make(subscription, 1)
	h.subscriptionsByUserID[key] = append(h.subscriptionsByUserID[key], changes)
	return changes, nil
}

func (h *Hub) removeSubscription(userID uuid.UUID, changes subscription) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	key := userID.String()
	h.subscriptionsByUserID[key] = slices.DeleteFunc(h.subscriptionsByUserID[key],
		func(other subscription) bool { return other == changes })
	if len(h.subscriptionsByUserID[key]) == 0 {
		delete(h.subscriptionsByUserID, key)
	}
}
