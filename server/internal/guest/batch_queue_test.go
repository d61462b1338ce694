package guest

import (
	"context"
	"errors"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// blockedQueue is a queue whose first transaction runs until release is closed.
type blockedQueue struct {
	*batchQueue
	eventID uuid.UUID
	release chan struct{}
	// transactions receives the batches of each later transaction.
	transactions chan []string
}

// startBlockedQueue commits a batch with its content as the revision, and fails if that is no number.
func startBlockedQueue() blockedQueue {
	queue := blockedQueue{eventID: uuid.New(), release: make(chan struct{}), transactions: make(chan []string, 10)}
	queue.batchQueue = newBatchQueue(func(eventID uuid.UUID, batches []string) (outcomes []batchOutcome, err error) {
		queue.transactions <- batches
		if eventID == queue.eventID {
			<-queue.release
		}
		for _, content := range batches {
			revision, parseErr := strconv.ParseInt(content, 10, 64)
			outcomes, err = append(outcomes, batchOutcome{Revision: revision}), errors.Join(err, parseErr)
		}
		return outcomes, err
	})
	queue.enqueueBatch(queue.eventID, "0", 1)
	<-queue.transactions
	return queue
}

func TestWaitingBatchesShareATransactionUpToTheOperationLimit(t *testing.T) {
	queue := startBlockedQueue()
	queue.enqueueBatch(queue.eventID, "1", maxOperationsPerTransaction-1)
	queue.enqueueBatch(queue.eventID, "2", 1)
	queue.enqueueBatch(queue.eventID, "3", 1)

	close(queue.release)

	assert.Equal(t, []string{"1", "2"}, <-queue.transactions)
	assert.Equal(t, []string{"3"}, <-queue.transactions)
}

func TestBatchGetsItsOwnOutcome(t *testing.T) {
	queue := startBlockedQueue()
	queue.enqueueBatch(queue.eventID, "1", 1)
	second := queue.enqueueBatch(queue.eventID, "2", 1)
	close(queue.release)

	outcome, err := second.waitForOutcome(t.Context())

	require.NoError(t, err)
	assert.EqualValues(t, 2, outcome.Revision)
}

func TestFailedTransactionFailsEachOfItsBatches(t *testing.T) {
	queue := startBlockedQueue()
	valid := queue.enqueueBatch(queue.eventID, "1", 1)
	queue.enqueueBatch(queue.eventID, "invalid", 1)
	close(queue.release)

	_, err := valid.waitForOutcome(t.Context())

	assert.ErrorIs(t, err, strconv.ErrSyntax)
}

func TestExpiredBatchIsDropped(t *testing.T) {
	queue := startBlockedQueue()
	ctx, cancel := context.WithCancel(t.Context())
	cancel()
	_, err := queue.enqueueBatch(queue.eventID, "1", 1).waitForOutcome(ctx)
	require.ErrorIs(t, err, context.Canceled)
	queue.enqueueBatch(queue.eventID, "2", 1)

	close(queue.release)

	assert.Equal(t, []string{"2"}, <-queue.transactions)
}

func TestEventDoesNotWaitForAnotherEventsTransaction(t *testing.T) {
	queue := startBlockedQueue()
	defer close(queue.release)

	_, err := queue.enqueueBatch(uuid.New(), "1", 1).waitForOutcome(t.Context())

	assert.NoError(t, err)
}
