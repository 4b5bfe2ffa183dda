package media

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"time"
)

const (
	blobDirectory      = "blobs"
	partDirectory      = "parts"
	temporaryDirectory = "temporary"

	directoryMode = 0o750
	fileMode      = 0o640
)

// Storage is the media directory. A blob or rendition is either absent or complete: it is written
// under a temporary name, synced and then renamed. Several processes can share one directory.
type Storage struct {
	rootDirectory string
	// copyBytes is io.Copy. Tests replace it to simulate a full disk.
	copyBytes func(io.Writer, io.Reader) (int64, error)
}

// OpenStorage creates the directory layout under rootDirectory if it is missing.
func OpenStorage(rootDirectory string) (*Storage, error) {
	for _, name := range []string{blobDirectory, partDirectory, temporaryDirectory} {
		if err := os.MkdirAll(filepath.Join(rootDirectory, name), directoryMode); err != nil {
			return nil, fmt.Errorf("create media directory: %w", err)
		}
	}
	return &Storage{rootDirectory: rootDirectory, copyBytes: io.Copy}, nil
}

// getBlobPath spreads blobs over subdirectories by key prefix. key must be server-generated.
func (s *Storage) getBlobPath(key string) string {
	return filepath.Join(s.rootDirectory, blobDirectory, key[:2], key)
}

func (s *Storage) getRenditionPath(key string, size Size) string {
	return fmt.Sprintf("%s.%s.jpg", s.getBlobPath(key), size)
}

func (s *Storage) getPartPath(name string) string {
	return filepath.Join(s.rootDirectory, partDirectory, name)
}

// writeFile stores content at path atomically and durably, and returns its size.
func (s *Storage) writeFile(path string, content io.Reader) (int64, error) {
	file, err := os.CreateTemp(filepath.Join(s.rootDirectory, temporaryDirectory), "")
	if err != nil {
		return 0, err
	}
	defer os.Remove(file.Name())
	defer file.Close()

	byteCount, err := s.copyBytes(file, content)
	if err != nil {
		return 0, err
	}
	if err := errors.Join(file.Chmod(fileMode), file.Sync()); err != nil {
		return 0, err
	}
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return 0, err
	}
	if err := os.Rename(file.Name(), path); err != nil {
		return 0, err
	}
	return byteCount, syncDirectory(filepath.Dir(path))
}

// writePart writes content at offset and returns the file's size. It writes nothing if offset is
// past the end, so the file never has a gap.
func (s *Storage) writePart(path string, offset int64, content io.Reader) (int64, error) {
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE, fileMode)
	if err != nil {
		return 0, err
	}
	defer file.Close()

	storedSize, err := file.Seek(0, io.SeekEnd)
	if err != nil || offset > storedSize {
		return storedSize, err
	}
	byteCount, err := s.copyBytes(io.NewOffsetWriter(file, offset), content)
	if err != nil {
		return 0, err
	}
	return max(storedSize, offset+byteCount), file.Sync()
}

func (s *Storage) removeBlob(key string) error {
	errs := []error{removeIfPresent(s.getBlobPath(key))}
	for _, size := range allSizes {
		errs = append(errs, removeIfPresent(s.getRenditionPath(key, size)))
	}
	return errors.Join(errs...)
}

// removeIncompleteFiles deletes the parts and temporary files last written before cutoff.
func (s *Storage) removeIncompleteFiles(cutoff time.Time) error {
	var errs []error
	for _, name := range []string{partDirectory, temporaryDirectory} {
		directory := filepath.Join(s.rootDirectory, name)
		entries, err := os.ReadDir(directory)
		errs = append(errs, err)
		for _, entry := range entries {
			// Info fails for a file whose upload completed after ReadDir.
			if info, err := entry.Info(); err == nil && info.ModTime().Before(cutoff) {
				errs = append(errs, removeIfPresent(filepath.Join(directory, entry.Name())))
			}
		}
	}
	return errors.Join(errs...)
}

func removeIfPresent(path string) error {
	if err := os.Remove(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	defer directory.Close()
	return directory.Sync()
}
