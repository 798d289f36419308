package ddf.widget;

import android.content.Intent;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;
import android.net.Uri;
import android.os.ParcelFileDescriptor;

import com.reactnativeandroidwidget.RNWidgetImageProvider;

import java.io.FileNotFoundException;

/** Serves the widget's picture only to the user's launcher and to the system's own widget hosts. */
public class LauncherImageProvider extends RNWidgetImageProvider {
    @Override
    public ParcelFileDescriptor openFile(Uri uri, String mode) throws FileNotFoundException {
        if (!isSystemHost() && !isLauncher()) throw new FileNotFoundException("Not a widget host");
        return super.openFile(uri, mode);
    }

    private boolean isSystemHost() {
        int answer = getContext().checkCallingPermission("android.permission.BIND_APPWIDGET");
        return answer == PackageManager.PERMISSION_GRANTED;
    }

    private boolean isLauncher() {
        Intent home = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
        ResolveInfo launcher = getContext().getPackageManager().resolveActivity(home, PackageManager.MATCH_DEFAULT_ONLY);
        return launcher != null && launcher.activityInfo.packageName.equals(getCallingPackage());
    }
}
