package cover

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"ropeline/server/internal/jobs"
	"ropeline/server/internal/platform"
)

// NewDeletionJob returns the job that deletes the objects of replaced, removed, purged and
// abandoned covers. The track_cover_references trigger requests it by name.
func NewDeletionJob(dependencies *platform.Dependencies) jobs.Job {
	return jobs.Job{
		Name:     "delete_unreferenced_covers",
		Interval: 10 * time.Minute,
		Run:      func(ctx context.Context) error { return deleteUnreferencedCovers(ctx, dependencies) },
	}
}

// deleteUnreferencedCovers deletes each row after its object, so a store outage only delays it.
func deleteUnreferencedCovers(ctx context.Context, dependencies *platform.Dependencies) error {
	db := dependencies.DB.AsSystem(ctx)
	var coverIDs []uuid.UUID
	if err := db.Table("unreferenced_covers").Where("delete_after <= now()").Pluck("cover_id", &coverIDs).Error; err != nil {
		return err
	}
	for _, coverID := range coverIDs {
		if err := dependencies.Storage.DeleteObject(ctx, getObjectKey(coverID)); err != nil {
			return fmt.Errorf("delete object of cover_id %s: %w", coverID, err)
		}
		if err := db.Exec("DELETE FROM unreferenced_covers WHERE cover_id = ?", coverID).Error; err != nil {
			return err
		}
	}
	return nil
}
