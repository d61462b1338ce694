package guest

import (
	"context"
	"slices"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
)

// maxOperationsPerTransaction bounds the time for which one transaction holds the event lock.
const maxOperationsPerTransaction = 25

type queuedBatch struct {
	content        string
	operationCount int
	// done is closed after outcome and err are set.
	done    chan struct{}
	outcome batchOutcome
	err     error
	// isExpired is set when the request no longer waits.
	isExpired atomic.Bool
}

// batchQueue implements group commit. An event's writers run one at a time, so the batches that
// arrive during one transaction share the next one, with its lock handover and its WAL flush.
type batchQueue struct {
	// commitBatches returns one outcome per batch, or an error for all of them.
	commitBatches func(eventID uuid.UUID, encodedBatches []string) ([]batchOutcome, error)

	mutex sync.Mutex
	// An event has a key exactly while a goroutine runs drainQueue for it.
	waitingByEventID map[uuid.UUID][]*queuedBatch
}

func newBatchQueue(commitBatches func(uuid.UUID, []string) ([]batchOutcome, error)) *batchQueue {
	return &batchQueue{commitBatches: commitBatches, waitingByEventID: map[uuid.UUID][]*queuedBatch{}}
}

func (q *batchQueue) enqueueBatch(eventID uuid.UUID, content string, operationCount int) *queuedBatch {
	queued := &queuedBatch{content: content, operationCount: operationCount, done: make(chan struct{})}
	q.mutex.Lock()
	defer q.mutex.Unlock()
	waiting, isDraining := q.waitingByEventID[eventID]
	q.waitingByEventID[eventID] = append(waiting, queued)
	if !isDraining {
		go q.drainQueue(eventID)
	}
	return queued
}

// waitForOutcome returns after the commit. If ctx ends first, the batch may still be applied, and
// the device's retry is then a replay.
func (b *queuedBatch) waitForOutcome(ctx context.Context) (batchOutcome, error) {
	select {
	case <-b.done:
		return b.outcome, b.err
	case <-ctx.Done():
		b.isExpired.Store(true)
		return batchOutcome{}, ctx.Err()
	}
}

func (q *batchQueue) drainQueue(eventID uuid.UUID) {
	for group := q.takeGroup(eventID); len(group) > 0; group = q.takeGroup(eventID) {
		encodedBatches := make([]string, len(group))
		for index, queued := range group {
			encodedBatches[index] = queued.content
		}
		outcomes, err := q.commitBatches(eventID, encodedBatches)
		for index, queued := range group {
			if queued.err = err; err == nil {
				queued.outcome = outcomes[index]
			}
			close(queued.done)
		}
	}
}

// takeGroup returns the batches of the next transaction. With none waiting, it removes the event's key.
func (q *batchQueue) takeGroup(eventID uuid.UUID) []*queuedBatch {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	// Expired requests are dropped, or the queue would grow for as long as the database hangs.
	waiting := slices.DeleteFunc(q.waitingByEventID[eventID], func(queued *queuedBatch) bool { return queued.isExpired.Load() })
	if len(waiting) == 0 {
		delete(q.waitingByEventID, eventID)
		return nil
	}
	batchCount, operationCount := 1, waiting[0].operationCount
	for ; batchCount < len(waiting); batchCount++ {
		operationCount += waiting[batchCount].operationCount
		if operationCount > maxOperationsPerTransaction {
			break
		}
	}
	q.waitingByEventID[eventID] = waiting[batchCount:]
	return waiting[:batchCount]
}
